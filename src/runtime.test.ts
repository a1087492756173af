import { createTestServices } from '../test/createTestServices';
import { startTestRuntime } from '../test/startTestRuntime';
import { appearanceChanged } from './store/settings/settingsSlice';

it('restores one slice when the stored value of another is corrupt', async () => {
  const { services, store, flushStorage, stop } = await startTestRuntime();
  store.dispatch(appearanceChanged('dark'));
  await flushStorage();
  stop();
  await services.storage.setItem('godwit:flights', '{"truncated');

  const restartedRuntime = await startTestRuntime({ services });

  expect(restartedRuntime.store.getState().settings.appearance).toBe('dark');
});

it('writes pending changes when the app leaves the foreground', async () => {
  const { services, store } = await startTestRuntime();
  store.dispatch(appearanceChanged('dark'));

  services.appState.isInForeground.set(false);

  expect(services.storage.items.get('godwit:settings')).toContain('dark');
});

it('starts in the background for background work', async () => {
  const services = createTestServices();
  services.appState.isInForeground.set(false);

  const { store } = await startTestRuntime({ services });

  expect(store.getState().device).toMatchObject({ isStarted: true, isForeground: false });
});

it('follows the connectivity of the device', async () => {
  const { services, store } = await startTestRuntime();

  services.connectivity.isOnline.set(false);

  expect(store.getState().device.isOnline).toBe(false);
});
