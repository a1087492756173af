import { screen } from '@testing-library/react-native';

import { parseTime } from '../../../test/builders/journey';
import { createTestServices } from '../../../test/createTestServices';
import guestStorage from '../../../test/fixtures/storage-1.0.0-guest.json';
import memberStorage from '../../../test/fixtures/storage-1.0.0-member.json';
import { renderApp } from '../../../test/renderApp';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { readStoredSlice } from '../../../test/storedState';
import { reconcileNotifications } from '../notifications/reconcileNotifications';

// Release 1.0.0 wrote these fixtures. Never edit them: make a failing test pass with a migration.
const STORAGE_BY_USER = { guest: guestStorage, member: memberStorage };

/** Offline, so that no response can replace the stored data. */
function createUpgradedServices(storedItems) {
  const services = createTestServices();
  services.clock.set(parseTime('09:45'));
  services.connectivity.isOnline.set(false);
  for (const [key, value] of Object.entries(storedItems)) services.storage.items.set(key, value);
  return services;
}

describe('storage written by release 1.0.0', () => {
  it.each(['guest', 'member'])('restores every value of a %s', async user => {
    const services = createUpgradedServices(STORAGE_BY_USER[user]);
    services.appState.isInForeground.set(false);
    const expectedSlices = [...services.storage.items.keys()].map(key => {
      const { _persist, ...slice } = readStoredSlice(services.storage, key);
      return [key.replace('godwit:', ''), slice];
    });

    const { store } = await startTestRuntime({ services });

    expect(store.getState()).toMatchObject(Object.fromEntries(expectedSlices));
  });

  it.each([
    ['guest', ['10:40', '10:55']],
    ['member', ['10:15', '10:30']],
  ])('schedules the reminders of a %s at %j', async (user, expectedTimes) => {
    const services = createUpgradedServices(STORAGE_BY_USER[user]);
    const { store } = await startTestRuntime({ services });

    await store.dispatch(reconcileNotifications());

    const reminders = services.notifications.scheduled.get();
    expect(reminders.map(({ triggerAt }) => new Date(triggerAt))).toEqual(
      expectedTimes.map(parseTime),
    );
  });

  it('does not repeat an alert that the earlier release showed', async () => {
    const services = createUpgradedServices(memberStorage);
    const { store } = await startTestRuntime({ services });

    await store.dispatch(reconcileNotifications());

    expect(services.notifications.displayed.get()).toEqual([]);
  });

  it('shows the code of a stored booking', async () => {
    await renderApp({
      services: createUpgradedServices(memberStorage),
      route: 'BookingDetail',
      params: { bookingId: 'fad24332-9913-491f-a1c1-a1cb7218ef98' },
    });

    expect(await screen.findByText('F8MM-ZV3Z')).toBeOnTheScreen();
  });
});
