import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFlight } from '../../../test/builders/flight';
import { renderApp } from '../../../test/renderApp';
import {
  buildReminderItinerary,
  createNotificationServices,
  startNotificationRuntime,
} from '../../../test/startNotificationRuntime';
import { refreshTrips } from '../../store/trips/refreshThunks';
import { activateItinerary, followFlight } from '../../store/trips/tripsThunks';

const { id: flightId } = buildFlight();

/** Follows NZ101, with a journey if `hasJourney`, and then opens `route`. */
async function openScreen(route, { hasJourney = true, permissions = {}, now = undefined } = {}) {
  const { services } = createNotificationServices();
  const { notifications } = services;
  notifications.permissions.set({ ...notifications.permissions.get(), ...permissions });
  if (now) services.clock.set(now);
  const app = await renderApp({ services });
  await act(async () => {
    app.store.dispatch(followFlight(flightId));
    await app.store.dispatch(refreshTrips());
    if (hasJourney) app.store.dispatch(activateItinerary(buildReminderItinerary()));
    app.navigation.navigate(route, { flightId });
  });
  return { ...app, notifications };
}

describe('the reminder toggle on Journey', () => {
  it('names both reminder times', async () => {
    await openScreen('Journey');

    expect(await screen.findByText('Remind me at 11:20 and 11:35')).toBeOnTheScreen();
  });

  it('leaves out a time that has passed', async () => {
    await openScreen('Journey', { now: '2027-01-12T11:25:00+13:00' });

    expect(await screen.findByText('Remind me at 11:35')).toBeOnTheScreen();
  });

  it('cancels the reminders when turned off', async () => {
    const { user, notifications } = await openScreen('Journey');
    await waitFor(() => expect(notifications.scheduled.get()).toHaveLength(2));

    await user.press(screen.getByRole('switch', { name: 'Leave reminders' }));

    await waitFor(() => expect(notifications.scheduled.get()).toEqual([]));
  });

  it('offers the exact-alarm setting when reminders may be late', async () => {
    const permissions = { canScheduleExactAlarms: false };
    const { user, notifications } = await openScreen('Journey', { permissions });

    await user.press(await screen.findByRole('button', { name: 'Allow' }));

    expect(notifications.openedSettings.get()).toEqual(['exactAlarms']);
  });

  it('offers system settings when the reminder channel is turned off', async () => {
    const permissions = { isReminderChannelBlocked: true };
    const { user, notifications } = await openScreen('Journey', { permissions });

    await user.press(await screen.findByRole('button', { name: 'Turn on' }));

    expect(notifications.openedSettings.get()).toEqual(['notifications']);
  });
});

describe('the permission request', () => {
  const permissions = { status: 'undetermined' };

  it('gives its reason', async () => {
    await openScreen('Journey', { permissions });

    expect(await screen.findByText('15 minutes before, and when it’s time')).toBeOnTheScreen();
  });

  it('schedules the reminders once allowed', async () => {
    const { user, notifications } = await openScreen('Journey', { permissions });

    await user.press(await screen.findByRole('button', { name: 'Allow notifications' }));

    await waitFor(() => expect(notifications.scheduled.get()).toHaveLength(2));
  });

  it('leaves a warning after "Not now"', async () => {
    const { user } = await openScreen('Journey', { permissions });

    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(await screen.findByText(/reminders can’t reach you/)).toBeOnTheScreen();
  });

  it('does not show the system prompt after "Not now"', async () => {
    const { user, notifications } = await openScreen('Journey', { permissions });

    await user.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(notifications.permissions.get().status).toBe('undetermined');
  });

  it('appears on Flight Detail for a followed flight', async () => {
    await openScreen('FlightDetail', { hasJourney: false, permissions });

    expect(await screen.findByText('Only for the flights you follow')).toBeOnTheScreen();
  });
});

describe('the alert switch on Flight Detail', () => {
  it('turns alerts off and keeps the follow', async () => {
    const { user, store } = await openScreen('FlightDetail', { hasJourney: false });

    await user.press(await screen.findByRole('switch', { name: 'Alerts for this flight' }));

    expect(store.getState().trips.follows[flightId].notify).toBe(false);
  });
});

describe('a tap on a reminder', () => {
  it('opens its journey from an offline cold start', async () => {
    const { services, getRuntime } = await startNotificationRuntime();
    await getRuntime().flushStorage();
    getRuntime().stop();
    services.connectivity.isOnline.set(false);
    services.notifications.initialUrl = services.notifications.scheduled.get()[0].url;

    await renderApp({ services });

    expect(await screen.findByText('Remind me at 11:20 and 11:35')).toBeOnTheScreen();
  });
});

describe('Notification settings', () => {
  it('lists the reminders that the device holds', async () => {
    await openScreen('NotificationSettings');

    expect(await screen.findByText('Today, 11:20')).toBeOnTheScreen();
    expect(screen.getByText('Leave now for NZ101')).toBeOnTheScreen();
  });

  it('omits the exact-alarm setting on iOS, which has none', async () => {
    await openScreen('NotificationSettings');

    expect(screen.queryByText('Exact alarms')).toBeNull();
  });

  it('says how to get a reminder when there is none', async () => {
    await openScreen('NotificationSettings', { hasJourney: false });

    expect(await screen.findByText(/Plan a journey and we’ll remind you/)).toBeOnTheScreen();
  });

  it('schedules a test reminder', async () => {
    const { user, notifications } = await openScreen('NotificationSettings', { hasJourney: false });

    await user.press(await screen.findByRole('button', { name: 'Send a test reminder' }));

    expect(notifications.scheduled.get()).toMatchObject([{ title: 'This is a test reminder' }]);
  });

  it('offers a retry when the device rejects a reminder', async () => {
    const { user, store, notifications } = await openScreen('NotificationSettings', {
      hasJourney: false,
    });
    const schedule = jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('Rejected'));
    await act(async () => store.dispatch(activateItinerary(buildReminderItinerary())));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    schedule.mockRestore();

    await user.press(retryButton);

    expect(await screen.findByText('Leave now for NZ101')).toBeOnTheScreen();
  });
});
