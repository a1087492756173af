import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingVertical: spacing.xl },
  text: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  action: { alignSelf: 'center', minWidth: 200, maxWidth: '100%' },
});
