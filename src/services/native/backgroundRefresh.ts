import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundRefreshService } from '../device';

const MIN_INTERVAL_MINUTES = 15;

export const backgroundRefresh: BackgroundRefreshService = {
  async register(task) {
    // The OS throttles an app that does not call `finish`.
    async function runTask(taskId: string) {
      try {
        await task();
      } catch (error) {
        console.warn(`Background task ${taskId} failed`, error);
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
    await BackgroundFetch.configure(
      {
        enableHeadless: true,
        minimumFetchInterval: MIN_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => void runTask(taskId),
      taskId => BackgroundFetch.finish(taskId),
    ).catch((error: unknown) => {
      // iOS rejects when the user has turned background refresh off; `isAvailable` reports that.
      console.warn('BackgroundFetch.configure failed', error);
    });
  },

  async isAvailable() {
    return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
  },
};
