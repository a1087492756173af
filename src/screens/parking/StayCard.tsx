import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, FieldError, Tag, Text, Touchable } from '../../components';
import { useNow } from '../../hooks/useNow';
import {
  formatDate,
  formatDateTime,
  formatTime,
  isDeviceZoneDifferent,
  MILLISECONDS_PER_HOUR,
  type Instant,
} from '../../lib';
import { radii, spacing, useIsLargeTextLayout } from '../../theme';

interface StayTimeProps {
  label: string;
  time: Instant;
  error?: string;
  /** Makes the time a button. */
  onPress?: () => void;
}

interface StayTimesProps {
  start: StayTimeProps;
  end: StayTimeProps;
  durationLabel?: string;
}

function StayTime({
  label,
  time,
  error,
  onPress,
  align,
}: StayTimeProps & { align: 'left' | 'right' }) {
  const rowStyle = !useIsLargeTextLayout() && styles.timeInRow;
  const accessibleName = `${label} ${formatDateTime(time)}`;
  const content = (
    <>
      <Text variant="metadata" align={align}>
        {label}
      </Text>
      <Text variant="heading" align={align} color={error ? 'error' : undefined}>
        {formatTime(time)}
      </Text>
      <Text
        variant={onPress ? 'captionStrong' : 'caption'}
        align={align}
        color={onPress && 'primary'}>
        {formatDate(time)}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      feedback="highlight"
      aria-label={`Change ${accessibleName}`}
      onPress={onPress}
      style={[rowStyle, styles.pressableTime]}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

/** The two ends of a stay, with its length between them. Large text stacks them. */
function StayTimes({ start, end, durationLabel }: StayTimesProps) {
  const now = useNow(MILLISECONDS_PER_HOUR);
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <StayTime {...start} align="left" />
      <View style={isLargeText ? styles.middleInColumn : styles.middleInRow}>
        {durationLabel ? <Tag tone="neutral" label={durationLabel} /> : null}
        {isDeviceZoneDifferent(now) && (
          <Text variant="metadata" align="center">
            Auckland time
          </Text>
        )}
      </View>
      <StayTime {...end} align={isLargeText ? 'left' : 'right'} />
    </View>
  );
}

/** `children` is a row under the times. */
export function StayCard({ children, ...props }: StayTimesProps & { children?: ReactNode }) {
  return (
    <Card style={styles.card}>
      <View style={styles.times}>
        <StayTimes {...props} />
        {props.start.error ? <FieldError message={props.start.error} /> : null}
        {props.end.error ? <FieldError message={props.end.error} /> : null}
      </View>
      {children ? <Divider style={styles.divider} /> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  times: { padding: spacing.lg, gap: spacing.sm },
  divider: { marginHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  middleInColumn: { alignItems: 'flex-start', gap: spacing.xs },
  middleInRow: { flexShrink: 1, maxWidth: '40%', alignItems: 'center', gap: spacing.xs },
  timeInRow: { flex: 1 },
  pressableTime: { margin: -spacing.sm, padding: spacing.sm, borderRadius: radii.tile },
});
