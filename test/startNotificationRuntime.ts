import { flightEventReceived } from '../src/store/events/eventActions';
import { refreshFlight } from '../src/store/flights/flightsThunks';
import { reconcileNotifications } from '../src/store/notifications/reconcileNotifications';
import { refreshTrips } from '../src/store/trips/refreshThunks';
import { activateItinerary } from '../src/store/trips/tripsThunks';
import { buildFlight, buildFlightDetail } from './builders/flight';
import { buildItinerary, TERMINALS } from './builders/journey';
import { createTestServices } from './createTestServices';
import { startTestRuntime } from './startTestRuntime';

/** Travel 40, screening 20, dining 30 and buffer 15: leave by 11:35 for a flight at 14:00. */
export function buildReminderItinerary(flight = buildFlight()) {
  return buildItinerary({
    flight,
    stepMinutes: { travel: 40, checkin: 0, screening: 20, walk: 0 },
  });
}

/** Services whose server has the airport and `flight`. `setServerFlight` changes that flight. */
export function createNotificationServices(flight = buildFlight()) {
  const services = createTestServices();
  let detail = buildFlightDetail(flight);
  services.http
    .on('GET /airport', { terminals: TERMINALS })
    .on(`GET /flights/${flight.id}`, () => detail);

  function setServerFlight(changes) {
    const updatedAt = new Date(Date.parse(detail.updatedAt) + 1).toISOString();
    detail = { ...detail, ...changes, updatedAt };
    return detail;
  }
  return { services, setServerFlight };
}

/** Starts the app, with no UI, on a saved journey. Each operation resolves once it is reconciled. */
export async function startNotificationRuntime({
  flight = buildFlight(),
  itinerary = buildReminderItinerary(flight),
  now = '2027-01-12T09:41:00+13:00',
} = {}) {
  const { services, setServerFlight } = createNotificationServices(flight);
  const { notifications } = services;
  services.clock.set(now);
  let runtime = await startTestRuntime({ services });

  async function dispatch(action) {
    await runtime.store.dispatch(action);
    await runtime.store.dispatch(reconcileNotifications());
  }

  await dispatch(refreshFlight(flight.id));
  await dispatch(refreshTrips());
  await dispatch(activateItinerary(itinerary));

  return {
    services,
    dispatch,
    setServerFlight,
    getRuntime: () => runtime,
    changeFlight: changes => dispatch(flightEventReceived(setServerFlight(changes))),
    /** Moves the clock, and delivers the triggers that the OS would. */
    setTime(instant) {
      services.clock.set(instant);
      notifications.deliverDueNotifications();
    },
    async restart(whileStopped = () => {}) {
      await runtime.flushStorage();
      runtime.stop();
      await whileStopped();
      runtime = await startTestRuntime({ services });
      await runtime.store.dispatch(reconcileNotifications());
    },
    getTriggerTimes: () =>
      notifications.scheduled
        .get()
        .map(({ triggerAt }) => new Date(triggerAt))
        .sort((first, second) => first.getTime() - second.getTime()),
    getDisplayedTitles: () => notifications.displayed.get().map(({ title }) => title),
  };
}
