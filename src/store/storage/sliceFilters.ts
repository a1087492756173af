import type { NotificationHistory } from '../../domain/alerts';
import type { AirportState } from '../airport/airportSlice';
import type { CachedBoard } from '../flights/flightCache';
import type { FlightsState } from '../flights/flightsSlice';
import type { NotificationsState } from '../notifications/notificationsSlice';
import type { OutletsState } from '../outlets/outletsSlice';
import type { ParkingState } from '../parking/parkingSlice';
import type { StoredFilters } from '../persistSlice';
import type { RewardsState } from '../rewards/rewardsSlice';
import type { SessionState } from '../session/sessionSlice';
import type { SettingsState } from '../settings/settingsSlice';
import type { SyncState } from '../sync/syncSlice';
import type { TravelTimeEntry, TravelTimesState } from '../travelTimes/travelTimesSlice';
import type { TripsState } from '../trips/tripsSlice';
import {
  isBooking,
  isFlight,
  isFlightChangeEvent,
  isFollow,
  isItinerary,
  isOffer,
  isOutlet,
  isParkingCatalogue,
  isRewards,
  isScreeningTime,
  isTerminal,
  isTierDetail,
  isUser,
  startPointGuards,
} from './apiGuards';
import {
  createArrayGuard,
  filterArray,
  filterRecord,
  filterValue,
  isInstant,
  isNumber,
  isString,
  createNullableGuard,
  createObjectGuard,
  createRecordGuard,
  type Guard,
} from './guards';

export const airportFilters: StoredFilters<AirportState> = {
  // All or nothing: a flight whose terminal is missing must not use the other terminal's timings.
  terminals: filterValue(createArrayGuard(isTerminal)),
  screeningByTerminal: filterRecord(isScreeningTime),
};

export const flightsFilters: StoredFilters<FlightsState> = {
  flightsById: filterRecord(isFlight),
  boardsByKey: filterRecord(
    createObjectGuard<CachedBoard>({
      direction: isString,
      date: isInstant,
      flightIds: createArrayGuard(isString),
      feedUpdatedAt: createNullableGuard(isInstant),
      lastScheduleDate: isInstant,
    }),
  ),
  detailsById: filterRecord(
    createObjectGuard({
      statusHistory: createArrayGuard(isFlightChangeEvent),
      feedUpdatedAt: createNullableGuard(isInstant),
    }),
  ),
};

export const notificationsFilters: StoredFilters<NotificationsState> = {
  history: filterValue(
    createObjectGuard<NotificationHistory>({
      baselinesByFlightId: createRecordGuard(
        createObjectGuard({
          flight: createObjectGuard({ time: isInstant, status: isString }),
          leaveBy: createNullableGuard(
            createObjectGuard({ leaveBy: isInstant, itineraryUpdatedAt: isInstant }),
          ),
        }),
      ),
      expiryByAlertId: createRecordGuard(isInstant),
    }),
  ),
  explainedPurposes: filterArray(isString),
  pushToken: filterValue(isString),
};

export const outletsFilters: StoredFilters<OutletsState> = {
  outlets: filterArray(isOutlet),
  fetchedAt: filterValue(isInstant),
};

export const parkingFilters: StoredFilters<ParkingState> = {
  catalogue: filterValue(isParkingCatalogue),
  bookingsById: filterRecord(isBooking),
  bookingsFetchedAt: filterValue(isInstant),
};

export const rewardsFilters: StoredFilters<RewardsState> = {
  summary: filterValue(isRewards),
  fetchedAt: filterValue(isInstant),
  offers: filterArray(isOffer),
  tiers: filterArray(isTierDetail),
  unansweredRequests: filterRecord(
    createObjectGuard({ idempotencyKey: isString, sentAt: isInstant }),
  ),
};

export const sessionFilters: StoredFilters<SessionState> = { user: filterValue(isUser) };

export const settingsFilters: StoredFilters<SettingsState> = {
  appearance: filterValue(value => value === 'light' || value === 'dark'),
};

const TRIP_EDIT_GUARDS: Guard[] = [
  createObjectGuard({ kind: kind => kind === 'saveFollow', flightId: isString, follow: isFollow }),
  createObjectGuard({
    kind: kind => kind === 'saveItinerary',
    flightId: isString,
    itinerary: isItinerary,
  }),
  createObjectGuard({
    kind: kind => kind === 'deleteFollow' || kind === 'deleteItinerary',
    flightId: isString,
  }),
];

const isTripEdit: Guard = edit => TRIP_EDIT_GUARDS.some(guard => guard(edit));

export const syncFilters: StoredFilters<SyncState> = {
  queue: filterArray(createObjectGuard({ id: isNumber, edit: isTripEdit })),
  retained: filterValue(
    createObjectGuard({ userId: isString, edits: createArrayGuard(isTripEdit) }),
  ),
};

export const travelTimesFilters: StoredFilters<TravelTimesState> = {
  entries: filterArray(
    createObjectGuard<TravelTimeEntry>({
      arriveAt: isInstant,
      durationMinutes: isNumber,
      updatedAt: isInstant,
    }),
  ),
};

export const tripsFilters: StoredFilters<TripsState> = {
  follows: filterRecord(isFollow),
  itineraries: filterRecord(isItinerary),
  codeshares: filterRecord(isString),
  rememberedSettings: filterValue(
    createObjectGuard({ ...startPointGuards, mode: isString, bufferMin: isNumber }),
  ),
  recentStartPoints: filterArray(createObjectGuard(startPointGuards)),
};
