import { waitFor } from '@testing-library/react-native';

import { buildFlight } from '../../../test/builders/flight';
import { buildArrival, buildItinerary, parseTime } from '../../../test/builders/journey';
import { buildTravelTime } from '../../../test/createJourneyServices';
import {
  buildReminderItinerary,
  startNotificationRuntime,
} from '../../../test/startNotificationRuntime';
import { signedOut } from '../session/sessionActions';
import { itineraryDeleted } from '../trips/tripsSlice';
import { editItinerary, unfollowFlight } from '../trips/tripsThunks';
import { scheduleTestReminder } from './notificationsThunks';
import { reconcileNotifications } from './reconcileNotifications';

const { id: flightId } = buildFlight();
const editWith = changes => editItinerary(flightId, itinerary => ({ ...itinerary, ...changes }));
const estimateAt = clockTime => ({ estimated: parseTime(clockTime).toISOString() });

/** Simulates a device clock that is `hours` ahead of UTC, whatever the zone of the test process. */
function setDeviceUtcOffset(hours) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);
}

beforeEach(() => setDeviceUtcOffset(13));
afterEach(() => jest.restoreAllMocks());

describe('on a device in another time zone', () => {
  beforeEach(() => setDeviceUtcOffset(-8));

  it('a scheduled reminder says that it uses Auckland time', async () => {
    const app = await startNotificationRuntime();

    expect(app.services.notifications.scheduled.get()[1].body).toBe(
      'NZ101 to Sydney departs at 14:00. Based on information from 09:41. All times are Auckland time.',
    );
  });

  it('an alert says that it uses Auckland time', async () => {
    const app = await startNotificationRuntime();

    await app.changeFlight({ gate: '15' });

    expect(app.services.notifications.displayed.get()[0].body).toBe(
      'It was gate 12. Departs at 14:00. All times are Auckland time.',
    );
  });
});

describe('scheduled reminders', () => {
  it('are set 15 minutes before leave-by and at leave-by', async () => {
    const app = await startNotificationRuntime();

    expect(app.getTriggerTimes()).toEqual([parseTime('11:20'), parseTime('11:35')]);
  });

  it('name the time of their data and link to the journey', async () => {
    const app = await startNotificationRuntime();

    expect(app.services.notifications.scheduled.get()[1]).toMatchObject({
      title: 'Leave now for NZ101',
      body: 'NZ101 to Sydney departs at 14:00. Based on information from 09:41.',
      url: 'godwit://journey/NZ101-2027-01-12-departure',
    });
  });

  it('skip a trigger that is already past', async () => {
    const app = await startNotificationRuntime({ now: parseTime('11:25') });

    expect(app.getTriggerTimes()).toEqual([parseTime('11:35')]);
  });

  it('do not display a trigger that was past when the journey was saved', async () => {
    const app = await startNotificationRuntime({ now: parseTime('11:25') });

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  it('follow an edit without any call from the editor', async () => {
    const app = await startNotificationRuntime();

    app.getRuntime().store.dispatch(editWith({ bufferMin: 45 }));

    await waitFor(() =>
      expect(app.getTriggerTimes()).toEqual([parseTime('10:50'), parseTime('11:05')]),
    );
  });

  it.each([
    ['unfollowing', unfollowFlight(flightId)],
    ['deleting the journey', itineraryDeleted({ flightId })],
    ['turning reminders off', editWith({ remindersOn: false })],
    ['marking "I’ve left"', editWith({ leftAt: parseTime('09:41').toISOString() })],
    ['signing out', signedOut()],
  ])('are removed by %s', async (_, action) => {
    const app = await startNotificationRuntime();

    await app.dispatch(action);

    expect(app.getTriggerTimes()).toEqual([]);
  });

  it.each(['active', 'cancelled', 'diverted'])(
    'are removed when the flight is %s',
    async status => {
      const app = await startNotificationRuntime();

      await app.changeFlight({ status });

      expect(app.getTriggerTimes()).toEqual([]);
    },
  );

  it.each([
    ['starts', '2027-09-26T06:10:00+13:00', '2027-09-26T01:15+12:00', '2027-09-26T01:30+12:00'],
    ['ends', '2027-04-04T06:10:00+12:00', '2027-04-04T02:15+12:00', '2027-04-04T02:30+12:00'],
    [
      'ends, early',
      '2027-04-04T05:45:00+12:00',
      '2027-04-04T02:50+13:00',
      '2027-04-04T02:05+12:00',
    ],
  ])('are exact on the night that daylight saving %s', async (_, scheduled, early, leave) => {
    const flight = buildFlight({ scheduled });
    // Gate lead 40, travel 115, screening 20, dining 30 and buffer 15 make 220 minutes.
    const stepMinutes = { travel: 115, checkin: 0, screening: 20, walk: 0 };

    const app = await startNotificationRuntime({
      flight,
      itinerary: buildItinerary({ flight, stepMinutes }),
    });

    expect(app.getTriggerTimes()).toEqual([new Date(early), new Date(leave)]);
  });

  it('survive an offline start with a corrupt flight cache', async () => {
    const app = await startNotificationRuntime();
    app.services.connectivity.isOnline.set(false);

    await app.restart(() => app.services.storage.setItem('godwit:flights', '{'));

    expect(app.getTriggerTimes()).toEqual([parseTime('11:20'), parseTime('11:35')]);
  });

  it('are not written again when nothing has changed', async () => {
    const app = await startNotificationRuntime();
    const schedule = jest.spyOn(app.services.notifications, 'schedule');

    await app.dispatch(reconcileNotifications());

    expect(schedule).not.toHaveBeenCalled();
  });

  it('are written again when the exact-alarm permission changes', async () => {
    const app = await startNotificationRuntime();
    const schedule = jest.spyOn(app.services.notifications, 'schedule');

    app.services.notifications.permissions.set({
      status: 'granted',
      canScheduleExactAlarms: false,
    });
    await app.dispatch(reconcileNotifications());

    expect(schedule).toHaveBeenCalledTimes(2);
  });

  it('leave a pending test reminder alone', async () => {
    const app = await startNotificationRuntime();

    await app.dispatch(scheduleTestReminder());

    expect(app.getTriggerTimes()[0]).toEqual(new Date('2027-01-12T09:41:05+13:00'));
  });
});

describe('a move of leave-by', () => {
  it('gives one notification for a 30-minute delay', async () => {
    const app = await startNotificationRuntime();

    await app.changeFlight(estimateAt('14:30'));

    expect(app.services.notifications.displayed.get()).toMatchObject([
      {
        title: 'Leave by 12:05, 30 min later',
        body: 'NZ101 to Sydney now departs at 14:30. Based on information from 09:41.',
      },
    ]);
  });

  it('is announced when traffic makes it earlier', async () => {
    const itinerary = buildItinerary({ stepMinutes: { checkin: 0, screening: 20, walk: 0 } });
    const app = await startNotificationRuntime({ itinerary });
    app.services.http.on('POST /travel-times', buildTravelTime({ durationMinutes: 65 }));

    await app.getRuntime().refreshInBackground();

    expect(app.getDisplayedTitles()).toEqual(['Leave by 11:10, 25 min earlier']);
  });

  it('adds up two 9-minute moves', async () => {
    const app = await startNotificationRuntime();

    await app.changeFlight(estimateAt('14:09'));
    await app.changeFlight(estimateAt('14:18'));

    expect(app.getDisplayedTitles()).toEqual(['Leave by 11:53, 18 min later']);
  });

  it('is not announced after the user’s own edit', async () => {
    const app = await startNotificationRuntime();
    app.setTime(parseTime('09:45'));

    await app.dispatch(editWith({ bufferMin: 45 }));

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  it('is not implied by a delay while bag drop sets the deadline', async () => {
    const itinerary = { ...buildReminderItinerary(), hasCheckedBag: true };
    const app = await startNotificationRuntime({ itinerary });

    await app.changeFlight(estimateAt('14:30'));

    expect(app.services.notifications.displayed.get()).toMatchObject([
      { body: 'NZ101 to Sydney was due at 14:00. Bag drop closes at 12:30, so leave by 11:35.' },
    ]);
  });
});

describe('a pick-up that is delayed past midnight', () => {
  async function delayPickup() {
    const flight = buildArrival();
    const stepMinutes = { travel: 25, parking: 10 };
    const itinerary = buildItinerary({ flight, stepMinutes, bufferMin: 0 });
    const app = await startNotificationRuntime({ flight, itinerary });
    await app.changeFlight({ status: 'delayed', estimated: '2027-01-13T01:20:00+13:00' });
    return app;
  }

  it('moves its reminder to the next day', async () => {
    const app = await delayPickup();

    expect(app.getTriggerTimes()[1]).toEqual(new Date('2027-01-13T01:15:00+13:00'));
  });

  it('names the day in its notification', async () => {
    const app = await delayPickup();

    expect(app.getDisplayedTitles()).toEqual(['Leave by Wed 01:15, 1 h 30 min later']);
  });
});

describe('the early reminder', () => {
  it('shows at once when a small change moves it into the past', async () => {
    const app = await startNotificationRuntime();
    app.setTime(parseTime('11:18'));

    await app.changeFlight(estimateAt('13:55'));

    expect(app.getDisplayedTitles()).toEqual(['Leave in 12 minutes for NZ101']);
  });

  it('is skipped when the user’s own edit moves it into the past', async () => {
    const app = await startNotificationRuntime();
    app.setTime(parseTime('11:18'));

    await app.dispatch(editWith({ bufferMin: 20 }));

    expect(app.getDisplayedTitles()).toEqual([]);
  });
});

describe('"Leave now"', () => {
  it('shows once when a delay is withdrawn after leave-by has passed', async () => {
    const app = await startNotificationRuntime();
    await app.changeFlight(estimateAt('15:00'));
    app.setTime(parseTime('11:50'));

    await app.changeFlight({ estimated: null });
    await app.restart();
    app.setTime(parseTime('12:40'));

    expect(app.getDisplayedTitles()).toEqual(['Leave by 12:35, 1 h later', 'Leave now for NZ101']);
  });

  it('is not repeated after its trigger has fired', async () => {
    const app = await startNotificationRuntime({ now: parseTime('11:25') });
    app.setTime(parseTime('11:36'));

    await app.restart();

    expect(app.getDisplayedTitles()).toEqual(['Leave now for NZ101']);
  });

  it('shows at once when the OS is late with its trigger', async () => {
    const app = await startNotificationRuntime();
    app.services.clock.set(parseTime('11:38'));

    await app.dispatch(reconcileNotifications());

    expect(app.getDisplayedTitles()).toEqual(['Leave now for NZ101']);
  });

  it('cancels a trigger that the OS is late with', async () => {
    const app = await startNotificationRuntime();
    app.services.clock.set(parseTime('11:38'));

    await app.dispatch(reconcileNotifications());

    expect(app.getTriggerTimes()).toEqual([]);
  });
});

describe('with the app in the background', () => {
  it('a background refresh has rescheduled by the time that it resolves', async () => {
    const app = await startNotificationRuntime();
    app.services.appState.isInForeground.set(false);
    await app.restart();
    app.setServerFlight(estimateAt('14:30'));

    await app.getRuntime().refreshInBackground();

    expect(app.getTriggerTimes()).toEqual([parseTime('11:50'), parseTime('12:05')]);
  });

  it('a push message triggers the same refresh', async () => {
    const app = await startNotificationRuntime();
    app.services.appState.isInForeground.set(false);
    app.setServerFlight(estimateAt('14:30'));

    app.services.push.emitMessage({ flightId });

    await waitFor(() =>
      expect(app.getTriggerTimes()).toEqual([parseTime('11:50'), parseTime('12:05')]),
    );
  });
});
