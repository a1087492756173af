import { Linking } from 'react-native';

import { linking, recordLaunch } from './linking';

it('returns the link of the launching Android intent', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('godwit://flight/NZ1');
  recordLaunch(undefined);

  expect(await linking.getInitialUrl()).toBe('godwit://flight/NZ1');
});

it('returns the link that launched the iOS scene', async () => {
  recordLaunch('godwit://journey/NZ1');

  expect(await linking.getInitialUrl()).toBe('godwit://journey/NZ1');
});

it('returns the launching link only once', async () => {
  recordLaunch('godwit://journey/NZ1');
  await linking.getInitialUrl();

  expect(await linking.getInitialUrl()).toBeNull();
});

it('reports a link opened while the app is running', () => {
  const listener = jest.fn();
  linking.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'godwit://flight/NZ1' });

  expect(listener).toHaveBeenCalledWith('godwit://flight/NZ1');
});
