import { useEffect } from 'react';

import { parseDeepLink } from '../domain/deepLinks';
import { useServices } from '../hooks/useServices';
import { navigationRef } from './navigationRef';

function openDeepLink(url: string | null): void {
  const link = url === null ? null : parseDeepLink(url);
  switch (link?.target) {
    case 'flight':
      return navigationRef.navigate('FlightDetail', { flightId: link.id });
    case 'journey':
      return navigationRef.navigate('Journey', { flightId: link.id });
    case 'booking':
      return navigationRef.navigate('BookingDetail', { bookingId: link.id });
  }
}

/** Opens the link or notification that launched the app, and each one tapped afterwards. */
export function useDeepLinks(): void {
  const { linking, notifications } = useServices();

  useEffect(() => {
    void linking.getInitialUrl().then(openDeepLink);
    return linking.subscribe(openDeepLink);
  }, [linking]);

  useEffect(() => {
    void notifications.getInitialUrl().then(openDeepLink);
    return notifications.subscribeToPress(openDeepLink);
  }, [notifications]);
}
