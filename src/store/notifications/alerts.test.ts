import { buildFlight } from '../../../test/builders/flight';
import { parseTime } from '../../../test/builders/journey';
import { BOOKING_ID, buildBooking, buildLateReturnFlight } from '../../../test/builders/parking';
import { signInTestUser } from '../../../test/builders/user';
import { startNotificationRuntime } from '../../../test/startNotificationRuntime';
import { followNotifyChanged } from '../trips/tripsSlice';
import { unfollowFlight } from '../trips/tripsThunks';
import { reconcileNotifications } from './reconcileNotifications';

const { id: flightId } = buildFlight();

describe('flight alerts', () => {
  it('show once, also across a restart', async () => {
    const app = await startNotificationRuntime();

    await app.changeFlight({ gate: '15' });
    await app.changeFlight({});
    await app.restart();

    expect(app.getDisplayedTitles()).toEqual(['NZ101 has moved to gate 15']);
  });

  it('are not replayed when their switch is turned back on', async () => {
    const app = await startNotificationRuntime();
    await app.dispatch(followNotifyChanged({ flightId, notify: false }));
    await app.changeFlight({ gate: '15' });

    await app.dispatch(followNotifyChanged({ flightId, notify: true }));

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  it('report a cancelled journey even with their switch off', async () => {
    const app = await startNotificationRuntime();
    await app.dispatch(followNotifyChanged({ flightId, notify: false }));

    await app.changeFlight({ status: 'cancelled' });

    expect(app.getDisplayedTitles()).toEqual(['NZ101 to Sydney is cancelled']);
  });

  it('show on the next pass after the device has rejected one', async () => {
    const app = await startNotificationRuntime();
    jest.spyOn(app.services.notifications, 'display').mockRejectedValueOnce(new Error('Rejected'));
    await app.changeFlight({ status: 'cancelled' });

    await app.dispatch(reconcileNotifications());

    expect(app.getDisplayedTitles()).toEqual(['NZ101 to Sydney is cancelled']);
  });

  it('still show when the device rejects a reminder', async () => {
    const app = await startNotificationRuntime();
    jest.spyOn(app.services.notifications, 'schedule').mockRejectedValue(new Error('Rejected'));

    await app.changeFlight({ gate: '15', estimated: parseTime('14:05').toISOString() });

    expect(app.getDisplayedTitles()).toEqual(['NZ101 has moved to gate 15']);
  });

  it('leave no history after the flight is unfollowed', async () => {
    const app = await startNotificationRuntime();

    await app.dispatch(unfollowFlight(flightId));

    expect(app.getRuntime().store.getState().notifications.history.baselinesByFlightId).toEqual({});
  });
});

describe('the late-return alert', () => {
  async function startWithLateReturn() {
    const app = await startNotificationRuntime();
    const bookings = [buildBooking({ returnFlight: buildLateReturnFlight() })];
    app.services.http.on('GET /bookings', { bookings });
    await signInTestUser(app.getRuntime().store);
    await app.getRuntime().refreshInBackground();
    return app;
  }

  it('shows once and links to the booking', async () => {
    const app = await startWithLateReturn();

    await app.restart();

    expect(app.services.notifications.displayed.get()).toMatchObject([
      { title: 'NZ104 lands after your parking ends', url: `godwit://booking/${BOOKING_ID}` },
    ]);
  });

  it('is forgotten after the exit time', async () => {
    const app = await startWithLateReturn();
    app.setTime('2027-01-23T10:00:00+13:00');

    await app.dispatch(reconcileNotifications());

    expect(app.getRuntime().store.getState().notifications.history.expiryByAlertId).toEqual({});
  });
});
