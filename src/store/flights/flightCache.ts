import type { Flight, FlightBoard, FlightChangeEvent, FlightDetail } from '../../api/generated';
import type { BoardQuery } from '../../domain/flights';
import { addDaysToDateKey, getDateKey, toEpochMs, type DateKey } from '../../lib';

/** The number of boards kept for dates after tomorrow. Today's and tomorrow's are always kept. */
const LATER_BOARD_LIMIT = 2;

export interface CachedBoard extends Omit<FlightBoard, 'flights'> {
  flightIds: string[];
}

export interface FlightCache {
  flightsById: Record<string, Flight>;
  /** By `getBoardKey`, least recently fetched first. */
  boardsByKey: Record<string, CachedBoard>;
  /** Only for flights that were fetched singly: those opened or followed. */
  detailsById: Record<string, Pick<FlightDetail, 'statusHistory' | 'feedUpdatedAt'>>;
}

export function getBoardKey({ direction, date }: BoardQuery): string {
  return `${date}-${direction}`;
}

export function getFlightBoardKey({ direction, scheduled }: Flight): string {
  return getBoardKey({ direction, date: getDateKey(scheduled) });
}

/** Compares two instants, where `null` is earlier than any instant. */
export function isLater(instant: string | null, other: string | null): boolean {
  return instant !== null && (other === null || toEpochMs(instant) > toEpochMs(other));
}

function getLastEventId(statusHistory: FlightChangeEvent[]): number {
  return statusHistory[statusHistory.length - 1]?.id ?? 0;
}

/** Keeps the cached object unless `flight` is newer, so that unchanged rows do not re-render. */
function mergeFlight(cache: FlightCache, flight: Flight): void {
  if (isLater(flight.updatedAt, cache.flightsById[flight.id]?.updatedAt ?? null)) {
    cache.flightsById[flight.id] = flight;
  }
}

export function mergeBoard(cache: FlightCache, { flights, ...board }: FlightBoard): void {
  for (const flight of flights) mergeFlight(cache, flight);

  const key = getBoardKey(board);
  if (isLater(cache.boardsByKey[key]?.feedUpdatedAt ?? null, board.feedUpdatedAt)) return;
  const otherBoards = Object.entries(cache.boardsByKey).filter(([otherKey]) => otherKey !== key);
  cache.boardsByKey = {
    ...Object.fromEntries(otherBoards),
    [key]: { ...board, flightIds: flights.map(flight => flight.id) },
  };
}

export function mergeFlightDetail(cache: FlightCache, detail: FlightDetail): void {
  const { statusHistory, feedUpdatedAt, ...flight } = detail;
  mergeFlight(cache, flight);

  const cachedDetail = cache.detailsById[flight.id];
  if (!cachedDetail) {
    cache.detailsById[flight.id] = { statusHistory, feedUpdatedAt };
    return;
  }
  if (getLastEventId(statusHistory) > getLastEventId(cachedDetail.statusHistory)) {
    cachedDetail.statusHistory = statusHistory;
  }
  if (isLater(feedUpdatedAt, cachedDetail.feedUpdatedAt)) {
    cachedDetail.feedUpdatedAt = feedUpdatedAt;
  }
}

/** The stream also carries copies of a flight under its codeshare numbers, for their followers. */
function isListedByCodeshare(cache: FlightCache, board: CachedBoard, flight: Flight): boolean {
  return flight.codeshareIatas.some(flightIata =>
    board.flightIds.some(id => cache.flightsById[id]?.flightIata === flightIata),
  );
}

/** The stream carries every flight at the airport; this stores only what the cache already covers. */
export function mergeFlightEvent(cache: FlightCache, detail: FlightDetail): void {
  const { statusHistory: _statusHistory, feedUpdatedAt: _feedUpdatedAt, ...flight } = detail;
  const board = cache.boardsByKey[getFlightBoardKey(flight)];
  const isCached = flight.id in cache.flightsById;

  if (board && !isCached && !isListedByCodeshare(cache, board, flight)) {
    board.flightIds.push(flight.id);
  }
  if (flight.id in cache.detailsById) {
    mergeFlightDetail(cache, detail);
  } else if (board || isCached) {
    mergeFlight(cache, flight);
  }
}

/**
 * Deletes boards before `today`, later boards beyond `LATER_BOARD_LIMIT`, and every flight that is
 * not on a remaining board, in `retainedFlightIds`, or opened and scheduled for yesterday or later.
 */
export function pruneFlightCache(
  cache: FlightCache,
  today: DateKey,
  retainedFlightIds: string[],
): void {
  const boards = Object.values(cache.boardsByKey);
  const tomorrow = addDaysToDateKey(today, 1);
  const expiredBoards = [
    ...boards.filter(board => board.date < today),
    ...boards.filter(board => board.date > tomorrow).slice(0, -LATER_BOARD_LIMIT),
  ];
  for (const board of expiredBoards) delete cache.boardsByKey[getBoardKey(board)];

  const yesterday = addDaysToDateKey(today, -1);
  const keptIds = new Set([
    ...retainedFlightIds,
    ...Object.values(cache.boardsByKey).flatMap(board => board.flightIds),
    ...Object.keys(cache.detailsById).filter(id => {
      const flight = cache.flightsById[id];
      return flight && getDateKey(flight.scheduled) >= yesterday;
    }),
  ]);
  for (const id of Object.keys(cache.flightsById).filter(id => !keptIds.has(id))) {
    delete cache.flightsById[id];
    delete cache.detailsById[id];
  }
}
