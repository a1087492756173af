import type { FlightDetail, ScreeningTime } from '../../api/generated';
import type { StreamEventName } from '../../services';
import { selectIsForeground, selectIsOnline } from '../device/deviceSelectors';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { eventStreamConnected, flightEventReceived, screeningEventReceived } from './eventActions';
import { calculateReconnectDelayMs } from './reconnectDelay';

/** A connection that ends sooner counts as a failure, so a flapping server gets back-off too. */
const STABLE_CONNECTION_MS = 30_000;

function selectShouldStream(state: RootState): boolean {
  return selectIsForeground(state) && selectIsOnline(state);
}

function createEventAction(name: StreamEventName, data: string) {
  return name === 'flight'
    ? flightEventReceived(JSON.parse(data) as FlightDetail)
    : screeningEventReceived({ screeningTimes: [JSON.parse(data) as ScreeningTime] });
}

/** Dispatches events until the stream ends or `signal` aborts. Resolves to its time open in ms. */
function streamEvents(signal: AbortSignal): AppThunk<Promise<number>> {
  return (dispatch, _getState, { eventStream, clock }) =>
    new Promise(resolve => {
      let openedAtMs: number | null = null;
      const closeStream = eventStream.open({
        onOpen() {
          openedAtMs = clock.now().getTime();
          dispatch(eventStreamConnected());
        },
        onEvent(name, data) {
          dispatch(createEventAction(name, data));
        },
        onDisconnect() {
          signal.removeEventListener('abort', closeStream);
          resolve(openedAtMs === null ? 0 : clock.now().getTime() - openedAtMs);
        },
      });
      signal.addEventListener('abort', closeStream);
    });
}

export function registerEventsListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldStream(state) !== selectShouldStream(previousState),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause, signal }) {
      cancelActiveListeners();
      let failureCount = 0;
      while (selectShouldStream(getState())) {
        const openDurationMs = await pause(dispatch(streamEvents(signal)));
        if (openDurationMs >= STABLE_CONNECTION_MS) failureCount = 0;
        await delay(calculateReconnectDelayMs(failureCount, Math.random()));
        failureCount += 1;
      }
    },
  });
}
