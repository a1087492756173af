import { useIsFocused } from '@react-navigation/native';

import { ConfirmSheet } from '../../components';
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
    message:
      'Godwit can remind you 15 minutes before you need to leave, and tell you if that time changes.',
  },
  alerts: {
    title: 'Hear about changes',
    message: 'Godwit can tell you when a flight you follow is delayed, changes gate or lands.',
  },
};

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

  function close() {
    dispatch(permissionExplained(purpose));
  }

  return (
    <ConfirmSheet
      {...REASONS[purpose]}
      overline="notifications"
      confirmLabel="Allow notifications"
      isOpen={isNeeded && isFocused && shouldExplain}
      onClose={close}
      onConfirm={() => {
        close();
        enable();
      }}
    />
  );
}
