import { StyleSheet, View } from 'react-native';

import { Divider, Icon, Text, Toggle } from '../../components';
import type { Journey } from '../../domain/journey';
import { canSchedule, getReminderTimes, isLeavePending } from '../../domain/reminders';
import { useClockSelector } from '../../hooks/useClockSelector';
import { formatList, formatTime } from '../../lib';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectJourney } from '../../store/trips/journeySelectors';
import { selectItinerary } from '../../store/trips/tripsSelectors';
import { editItinerary } from '../../store/trips/tripsThunks';
import { spacing, useIsLargeTextLayout } from '../../theme';
import { DeliveryWarning } from './DeliveryWarning';
import { PermissionSheet } from './PermissionSheet';

/** Returns null when `journey` has no use for reminders. */
function describeReminders(journey: Journey | undefined, now: Date): string | null {
  if (!journey || !isLeavePending(journey)) return null;
  const times = getReminderTimes(journey).filter(time => canSchedule(time, now));
  return times.length > 0
    ? `Remind me at ${formatList(times.map(formatTime))}`
    : 'Tell me if this time changes';
}

/** The last row of a journey's hero card. */
export function ReminderToggle({ flightId }: { flightId: string }) {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeTextLayout();
  const isOn = useAppSelector(state => selectItinerary(state, flightId)?.remindersOn ?? false);
  const description = useClockSelector((state, now) =>
    describeReminders(selectJourney(state, flightId, now), now),
  );
  if (description === null) return null;

  return (
    <View style={styles.section}>
      <Divider isDashed />
      <View style={styles.row}>
        {!isLargeText && (
          <Icon name={isOn ? 'bell-outline' : 'bell-off-outline'} size={22} color="primary" />
        )}
        <Text variant="body" style={styles.description}>
          {description}
        </Text>
        <Toggle
          label="Leave reminders"
          value={isOn}
          onChange={remindersOn =>
            dispatch(editItinerary(flightId, itinerary => ({ ...itinerary, remindersOn })))
          }
        />
      </View>
      {isOn && <DeliveryWarning purpose="reminders" />}
      <PermissionSheet purpose="reminders" isNeeded={isOn} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
