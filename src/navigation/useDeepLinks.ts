import { useEffect } from 'react';

import { parseDeepLink } from '../domain/deepLinks';
import { useServices } from '../hooks/useServices';
import { navigationRef } from './navigationRef';

const ROUTE_NAMES = { flight: 'FlightDetail', journey: 'Journey' } as const;

function openDeepLink(url: string | null): void {
  const link = url === null ? null : parseDeepLink(url);
  if (link) navigationRef.navigate(ROUTE_NAMES[link.target], { flightId: link.flightId });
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
