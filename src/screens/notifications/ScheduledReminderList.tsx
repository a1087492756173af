import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow } from '../../components';
import { parseDeepLink } from '../../domain/deepLinks';
import { useNow } from '../../hooks/useNow';
import { formatRelativeDate, formatTime, toEpochMs } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import {
  selectPermissionState,
  selectScheduledReminders,
} from '../../store/notifications/notificationsSelectors';

/** Lists what the device itself reports, so it is evidence that the reminders are set. */
export function ScheduledReminderList() {
  const navigation = useNavigation();
  const now = useNow();
  const isGranted = useAppSelector(selectPermissionState) === 'granted';
  const reminders = useAppSelector(selectScheduledReminders).filter(
    ({ triggerAt }) => toEpochMs(triggerAt) > now.getTime(),
  );

  if (reminders.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="bell-sleep-outline"
          iconTone="neutral"
          title="No reminders set"
          subtitle={
            isGranted
              ? 'Plan a journey and we’ll remind you when to leave.'
              : 'Turn on notifications to be reminded when to leave.'
          }
        />
      </ListCard>
    );
  }

  return (
    <ListCard>
      {reminders.map(({ id, title, triggerAt, url }) => {
        const flightId = parseDeepLink(url ?? '')?.id;
        return (
          <ListRow
            key={id}
            icon="clock-outline"
            title={`${formatRelativeDate(triggerAt, now)}, ${formatTime(triggerAt)}`}
            subtitle={title}
            onPress={flightId ? () => navigation.navigate('Journey', { flightId }) : undefined}
          />
        );
      })}
    </ListCard>
  );
}
