import { useIsFocused } from '@react-navigation/native';

import { ConfirmSheet, ListCard, ListRow } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShouldExplainPermission } from '../../store/notifications/notificationsSelectors';
import {
  permissionExplained,
  type NotificationPurpose,
} from '../../store/notifications/notificationsSlice';
import { useNotificationActions } from './useNotificationActions';

const REASONS = {
  reminders: {
    title: 'Know when to leave',
    benefits: [
      { icon: 'alarm', title: 'Two reminders', subtitle: '15 minutes before, and when it’s time' },
      {
        icon: 'update',
        title: 'If your time changes',
        subtitle: 'For a delay, traffic or a queue',
      },
    ],
  },
  alerts: {
    title: 'Hear about changes',
    benefits: [
      { icon: 'update', title: 'Delays and gates', subtitle: 'Only for the flights you follow' },
      { icon: 'airplane', title: 'Take-off and landing', subtitle: 'And any cancellation' },
    ],
  },
} as const;

interface PermissionSheetProps {
  purpose: NotificationPurpose;
  isNeeded: boolean;
}

/** Gives the reason before the system prompt, once for each purpose. */
export function PermissionSheet({ purpose, isNeeded }: PermissionSheetProps) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const shouldExplain = useAppSelector(state => selectShouldExplainPermission(state, purpose));
  const { enable } = useNotificationActions();
  const { title, benefits } = REASONS[purpose];

  function close() {
    dispatch(permissionExplained(purpose));
  }

  return (
    <ConfirmSheet
      title={title}
      overline="notifications"
      confirmLabel="Allow notifications"
      isOpen={isNeeded && isFocused && shouldExplain}
      onClose={close}
      onConfirm={() => {
        close();
        enable();
      }}>
      <ListCard hasDividers={false}>
        {benefits.map(benefit => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListCard>
    </ConfirmSheet>
  );
}
