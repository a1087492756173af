import fc from 'fast-check';

import { buildFlight, buildFlightDetail, buildFlightsState } from '../../../test/builders/flight';
import { createTestServices } from '../../../test/createTestServices';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { selectFlightById } from '../flights/flightsSelectors';
import { calculateReconnectDelayMs } from './reconnectDelay';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns the whole seconds from a disconnection until the next attempt, at the largest jitter. */
async function measureReconnectSeconds(eventStream) {
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
  eventStream.emitDisconnect();
  let seconds = 0;
  while (eventStream.connections.size === 0 && seconds < 120) {
    await jest.advanceTimersByTimeAsync(1000);
    seconds += 1;
  }
  return seconds;
}

it('applies a flight event to the cache', async () => {
  const { services, store } = await startTestRuntime({
    preloadedState: { flights: buildFlightsState([buildFlight()]) },
  });
  const event = buildFlightDetail({ gate: '15', updatedAt: '2027-01-12T09:42:00+13:00' });

  services.eventStream.emitEvent('flight', event);

  expect(selectFlightById(store.getState(), event.id).gate).toBe('15');
});

it('applies a screening event to its terminal', async () => {
  const { services, store } = await startTestRuntime();
  const event = { terminal: 'I', waitMin: 35, updatedAt: '2027-01-12T09:41:00+13:00' };

  services.eventStream.emitEvent('screening', event);

  expect(store.getState().airport.screeningByTerminal.I).toEqual(event);
});

it('does not connect when the app starts in the background', async () => {
  const services = createTestServices();
  services.appState.isInForeground.set(false);

  await startTestRuntime({ services });

  expect(services.eventStream.openCount).toBe(0);
});

it('closes the stream in the background', async () => {
  const { services } = await startTestRuntime();

  services.appState.isInForeground.set(false);

  expect(services.eventStream.connections.size).toBe(0);
});

it('cancels a pending reconnection in the background', async () => {
  const { services } = await startTestRuntime();
  services.eventStream.emitDisconnect();
  await jest.advanceTimersByTimeAsync(100);

  services.appState.isInForeground.set(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(services.eventStream.openCount).toBe(1);
});

it('holds one connection after the network returns', async () => {
  const { services } = await startTestRuntime();

  services.connectivity.isOnline.set(false);
  services.connectivity.isOnline.set(true);

  expect(services.eventStream.connections.size).toBe(1);
});

it('doubles the delay with each failure, up to a minute', async () => {
  const { services } = await startTestRuntime();
  const delays = [];

  for (let attempt = 0; attempt < 7; attempt += 1) {
    delays.push(await measureReconnectSeconds(services.eventStream));
  }

  expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('returns to the first delay after a stable connection', async () => {
  const { services } = await startTestRuntime();
  await measureReconnectSeconds(services.eventStream);
  services.eventStream.emitOpen();
  services.clock.set('2027-01-12T09:42:00+13:00');

  expect(await measureReconnectSeconds(services.eventStream)).toBe(2);
});

it('spreads the first delay between half a second and two seconds', () => {
  expect([0, 1].map(random => calculateReconnectDelayMs(0, random))).toEqual([500, 2000]);
});

it('keeps any delay between half a second and a minute', () => {
  fc.assert(
    fc.property(fc.nat(), fc.double({ min: 0, max: 1, noNaN: true }), (failureCount, random) => {
      const delayMs = calculateReconnectDelayMs(failureCount, random);
      return delayMs >= 500 && delayMs <= 60_000;
    }),
    { seed: 2027 },
  );
});
