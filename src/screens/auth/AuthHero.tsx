import { StyleSheet, View } from 'react-native';

import { HeroCard, IconTile, Text, type IconName } from '../../components';
import { spacing, useIsLargeTextLayout } from '../../theme';

interface AuthHeroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Kept short, so that the first field stays visible above the keyboard on a small phone. */
export function AuthHero({ icon, title, message }: AuthHeroProps) {
  const isLargeText = useIsLargeTextLayout();
  return (
    <HeroCard style={styles.card}>
      {!isLargeText && <IconTile icon={icon} size={48} />}
      <View style={styles.text}>
        <Text variant="section">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
