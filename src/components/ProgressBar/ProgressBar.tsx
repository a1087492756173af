import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** The completed fraction, clamped to 0–1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
