import { formatDateTime } from '../../../src/lib';
import type { NotificationPermissions } from '../../../src/services';
import { useAppSelector } from '../../../src/store/hooks';
import { selectScheduledReminders } from '../../../src/store/notifications/notificationsSelectors';
import { selectFollows } from '../../../src/store/trips/tripsSelectors';
import { useDevContext } from '../../devContext';
import type { FakeNotificationService } from '../../fakes/FakeNotificationService';
import {
  PanelButton,
  PanelRow,
  PanelSection,
  PanelSwitch,
  PanelText,
  useObservable,
} from '../controls';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
const LISTED_DELIVERY_COUNT = 5;

function PermissionControls({ notifications }: { notifications: FakeNotificationService }) {
  const { runtime, thunks } = useDevContext();
  const permissions = useObservable(notifications.permissions);
  const promptAnswer = useObservable(notifications.promptAnswer);

  function changePermissions(change: Partial<NotificationPermissions>) {
    notifications.permissions.set({ ...permissions, ...change });
    void runtime.store.dispatch(thunks.reconcileNotifications());
  }

  return (
    <>
      <PanelRow>
        {PERMISSION_STATUSES.map(status => (
          <PanelButton
            key={status}
            label={status}
            isSelected={status === permissions.status}
            onPress={() => changePermissions({ status })}
          />
        ))}
      </PanelRow>
      <PanelSwitch
        label="Refuse the system prompt"
        value={promptAnswer === 'denied'}
        onValueChange={isRefused =>
          notifications.promptAnswer.set(isRefused ? 'denied' : 'granted')
        }
      />
      <PanelSwitch
        label="Exact alarms"
        value={permissions.canScheduleExactAlarms}
        onValueChange={canScheduleExactAlarms => changePermissions({ canScheduleExactAlarms })}
      />
    </>
  );
}

function DeliveryList({ notifications }: { notifications: FakeNotificationService }) {
  const deliveries = useObservable(notifications.displayed);

  return (
    <>
      <PanelText>{deliveries.length} delivered. Press one to tap it.</PanelText>
      {deliveries
        .map((notification, index) => (
          <PanelButton
            key={index}
            label={notification.title}
            onPress={() => notifications.press(notification)}
          />
        ))
        .slice(-LISTED_DELIVERY_COUNT)
        .reverse()}
    </>
  );
}

export function NotificationsSection() {
  const { device, push, runtime } = useDevContext();
  const scheduledReminders = useAppSelector(selectScheduledReminders);
  const [flightId] = Object.keys(useAppSelector(selectFollows));

  function emitPushMessage() {
    if (!flightId) throw new Error('Follow a flight first');
    push.emitMessage({ flightId });
  }

  return (
    <PanelSection title="Notifications">
      {device && <PermissionControls notifications={device.notifications} />}
      <PanelRow>
        <PanelButton label="Emit push message" onPress={emitPushMessage} />
        <PanelButton label="Run background refresh" onPress={() => runtime.refreshInBackground()} />
      </PanelRow>
      <PanelText>{scheduledReminders.length} scheduled</PanelText>
      {scheduledReminders.map(({ id, title, triggerAt }) => (
        <PanelText key={id}>
          {formatDateTime(triggerAt)}: {title}
        </PanelText>
      ))}
      {device && <DeliveryList notifications={device.notifications} />}
    </PanelSection>
  );
}
