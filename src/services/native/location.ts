import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type AuthorizationResult } from 'react-native-geolocation-service';

import type { LocationResult, LocationService } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 60_000;
const PERMISSION_DENIED_CODE = 1;

async function requestPermission(): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') return Geolocation.requestAuthorization('whenInUse');

  // Android 12 requires both in one request, and the user may grant the approximate one alone.
  const results = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(results).includes('granted') ? 'granted' : 'denied';
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      {
        accuracy: { android: 'high', ios: 'hundredMeters' },
        maximumAge: MAX_POSITION_AGE_MS,
        timeout: POSITION_TIMEOUT_MS,
      },
    ),
  );
}

export const location: LocationService = {
  async getCurrentLocation() {
    const permission = await requestPermission().catch(() => 'disabled');
    if (permission === 'granted') return readPosition();
    return { status: permission === 'disabled' ? 'unavailable' : 'denied' };
  },
};
