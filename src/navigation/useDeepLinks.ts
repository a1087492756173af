import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { parseDeepLink } from '../domain/deepLinks';
import { useServices } from '../hooks/useServices';
import { navigationRef } from './navigationRef';
import type { RootStackParamList } from './types';

/** `navigate` would reuse a current screen called `name`, with a sheet still open for its record. */
function pushScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): void {
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name === name && shallowEqual(currentRoute.params, params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

function openDeepLink(url: string | null): void {
  const link = url === null ? null : parseDeepLink(url);
  switch (link?.target) {
    case 'flight':
      return pushScreen('FlightDetail', { flightId: link.id });
    case 'journey':
      return pushScreen('Journey', { flightId: link.id });
    case 'booking':
      return pushScreen('BookingDetail', { bookingId: link.id });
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
