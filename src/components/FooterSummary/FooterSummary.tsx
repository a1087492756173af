import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Stat } from '../Stat';

interface FooterSummaryProps {
  label: string;
  value: string;
  /** The screen's main button. */
  children: ReactNode;
}

/** A running figure beside the main action, for a screen's footer. */
export function FooterSummary({ label, value, children }: FooterSummaryProps) {
  return (
    <View style={styles.row}>
      <Stat label={label} value={value} variant="heading" />
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  action: { flexGrow: 1, flexBasis: 160 },
});
