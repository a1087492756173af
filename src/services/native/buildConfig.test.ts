import Config from 'react-native-config';

import { hasMapsApiKey, readApiUrl } from './buildConfig';

jest.mock('react-native-config', () => ({}));

it('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://example.com/api/';

  expect(readApiUrl()).toBe('https://example.com/api');
});

it.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'names API_URL when it is %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readApiUrl).toThrow(/API_URL .* must be an https:\/\/ URL/);
  },
);

it.each([
  [undefined, false],
  ['', false],
  ['maps-key', true],
])('reports GOOGLE_MAPS_API_KEY %p as %s', (apiKey, expected) => {
  Config.GOOGLE_MAPS_API_KEY = apiKey;

  expect(hasMapsApiKey()).toBe(expected);
});
