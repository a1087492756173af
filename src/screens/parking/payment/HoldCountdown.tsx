import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Text } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE, toEpochMs } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { selectParkingCatalogue } from '../../../store/parking/parkingSelectors';
import { spacing, useIsLargeTextLayout } from '../../../theme';

const MILLISECONDS_PER_SECOND = 1000;

/** Spells out the units, since "14:58" would read as a time of day. */
function formatMinutesAndSeconds(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / MILLISECONDS_PER_SECOND);
  return `${Math.floor(totalSeconds / 60)} min ${String(totalSeconds % 60).padStart(2, '0')} s`;
}

export function HoldCountdown({ label, expiresAt }: { label: string; expiresAt: string }) {
  const now = useNow(MILLISECONDS_PER_SECOND);
  const holdMinutes = useAppSelector(selectParkingCatalogue)?.limits.holdMinutes;
  const isLargeText = useIsLargeTextLayout();
  const remainingMs = Math.max(toEpochMs(expiresAt) - now.getTime(), 0);

  return (
    <View style={styles.countdown}>
      <View accessible role="timer" style={!isLargeText && styles.row}>
        {!isLargeText && <Icon name="timer-outline" size={19} color="primary" />}
        <Text variant="captionStrong" style={!isLargeText && styles.label}>
          {label}
        </Text>
        <Text variant="timeSmall" color="primary">
          {formatMinutesAndSeconds(remainingMs)}
        </Text>
      </View>
      {holdMinutes ? (
        <ProgressBar
          label="Time left"
          progress={remainingMs / (holdMinutes * MILLISECONDS_PER_MINUTE)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
