import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const FOUND_RESULT = { status: 'found', coordinates: { lat: -36.85, lng: 174.74 } };

function answerAndroidPrompt({ fine, coarse }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: -36.85, longitude: 174.74 } }),
  );
});

it.each([
  ['granted', FOUND_RESULT],
  ['denied', { status: 'denied' }],
  ['restricted', { status: 'denied' }],
  ['disabled', { status: 'unavailable' }],
])('maps the iOS authorization %s', async (authorization, expectedResult) => {
  Geolocation.requestAuthorization.mockResolvedValue(authorization);

  expect(await location.getCurrentLocation()).toEqual(expectedResult);
});

it('accepts approximate location on Android', async () => {
  answerAndroidPrompt({ fine: 'denied', coarse: 'granted' });

  expect(await location.getCurrentLocation()).toEqual(FOUND_RESULT);
});

it('reports a refusal on Android', async () => {
  answerAndroidPrompt({ fine: 'never_ask_again', coarse: 'never_ask_again' });

  expect(await location.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('limits the wait and the age of the position', async () => {
  await location.getCurrentLocation();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    maximumAge: 60_000,
    timeout: 15_000,
  });
});

it('reports a timeout as unavailable', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3 }));

  expect(await location.getCurrentLocation()).toEqual({ status: 'unavailable' });
});
