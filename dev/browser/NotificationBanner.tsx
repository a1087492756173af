import { useEffect, useState, type CSSProperties } from 'react';

import type { NotificationContent } from '../../src/services';
import { themes } from '../../src/theme';
import type { FakeNotificationService } from '../fakes/FakeNotificationService';

const VISIBLE_DURATION_MS = 5_000;

interface NotificationBannerProps {
  notifications: FakeNotificationService;
  top: number;
}

export function NotificationBanner({ notifications, top }: NotificationBannerProps) {
  const [notification, setNotification] = useState<NotificationContent>();

  useEffect(
    () => notifications.displayed.subscribe(displayed => setNotification(displayed.at(-1))),
    [notifications],
  );

  useEffect(() => {
    const timer = setTimeout(() => setNotification(undefined), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;

  return (
    <button
      data-testid="notification-banner"
      style={{ ...bannerStyle, top }}
      onClick={() => {
        setNotification(undefined);
        notifications.press(notification);
      }}>
      <span style={{ fontFamily: 'BricolageGrotesque-Bold' }}>{notification.title}</span>
      <span>{notification.body}</span>
    </button>
  );
}

const bannerStyle: CSSProperties = {
  background: themes.dark.colors.surfaceMuted,
  border: 0,
  borderRadius: 22,
  color: themes.dark.colors.textPrimary,
  display: 'grid',
  font: '14px/1.35 BricolageGrotesque-Regular',
  left: 8,
  padding: '12px 16px',
  position: 'fixed',
  textAlign: 'left',
  width: 'calc(100% - 16px)',
};
