import { waitFor } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createDeferred } from '../../../test/createDeferred';
import { backgroundRefresh } from './backgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

async function registerTask(task) {
  await backgroundRefresh.register(task);
  const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { config, onEvent, onTimeout, onHeadlessEvent };
}

beforeEach(() => jest.clearAllMocks());

it('keeps running after the app is terminated or the phone restarts', async () => {
  const { config } = await registerTask(jest.fn());

  expect(config).toMatchObject({ enableHeadless: true, startOnBoot: true, stopOnTerminate: false });
});

it('finishes only after the task has resolved', async () => {
  const refresh = createDeferred();
  const { onEvent } = await registerTask(() => refresh.promise);

  await onEvent('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  refresh.resolve();

  await waitFor(() => expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1'));
});

it('finishes when the task rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { onEvent } = await registerTask(() => Promise.reject(new Error('Refresh failed')));

  onEvent('task-1');

  await waitFor(() => expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1'));
});

it('finishes when the OS reports a timeout', async () => {
  const { onTimeout } = await registerTask(jest.fn());

  onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it.each([
  [false, 1],
  [true, 0],
])('runs the task for a headless event with timeout %s %i times', async (timeout, callCount) => {
  const task = jest.fn();
  const { onHeadlessEvent } = await registerTask(task);

  await onHeadlessEvent({ taskId: 'task-1', timeout });

  expect(task).toHaveBeenCalledTimes(callCount);
});

it('registers without rejecting when background refresh is turned off', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));

  await expect(backgroundRefresh.register(jest.fn())).resolves.toBeUndefined();
});

it('is unavailable when the user has denied it', async () => {
  BackgroundFetch.status.mockResolvedValue(1);

  expect(await backgroundRefresh.isAvailable()).toBe(false);
});
