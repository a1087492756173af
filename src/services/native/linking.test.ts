import { Linking } from 'react-native';

import { linking, setSceneLaunchUrl } from './linking';

afterEach(() => setSceneLaunchUrl(undefined));

it('returns the link of the launching Android intent', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('godwit://flight/NZ1');

  expect(await linking.getInitialUrl()).toBe('godwit://flight/NZ1');
});

it('returns the link that launched the iOS scene', async () => {
  setSceneLaunchUrl('godwit://journey/NZ1');

  expect(await linking.getInitialUrl()).toBe('godwit://journey/NZ1');
});

it('reports a link opened while the app is running', () => {
  const listener = jest.fn();
  linking.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'godwit://flight/NZ1' });

  expect(listener).toHaveBeenCalledWith('godwit://flight/NZ1');
});
