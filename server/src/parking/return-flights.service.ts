import { and, eq, isNotNull, not } from 'drizzle-orm';
import { listTerminals } from '../airport/airport.service.js';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';
import { findFlights } from '../flights/flights.service.js';
import { createValidationError } from '../http/problem.js';
import { enqueueLateReturnMail } from './booking-mails.js';
import { lockBooking, saveBooking } from './booking-rows.js';
import type { ReturnFlight } from './bookings.dto.js';
import { getActiveProduct } from './catalogue.service.js';
import { bookings, type BookingRow } from './parking.table.js';
import { processEach } from './process-each.js';
import { calculateSuggestedExit } from './stay-rules.js';

interface Arrival {
  id: string;
  flightIata: string;
  originName: string;
  landsAt: Date;
  isDisrupted: boolean;
  hallMinutes: number;
}

/** Omits ids that match no arriving flight. */
export async function loadArrivals(executor: Executor, flightIds: string[]): Promise<Arrival[]> {
  if (flightIds.length === 0) return [];
  const flights = await findFlights(executor, [...new Set(flightIds)]);
  const terminals = await listTerminals(executor);

  return flights
    .filter(flight => flight.direction === 'arrival')
    .map(flight => {
      const terminal = terminals.find(({ code }) => code === (flight.isInternational ? 'I' : 'D'));
      return {
        id: flight.id,
        flightIata: flight.flightIata,
        originName: flight.otherAirportCity,
        landsAt: new Date(flight.actual ?? flight.estimated ?? flight.scheduled),
        isDisrupted: flight.status === 'cancelled' || flight.status === 'diverted',
        hallMinutes: terminal?.arrivalsHallMinutes ?? 0,
      };
    });
}

export function describeReturnFlight(arrival: Arrival, booking: BookingRow): ReturnFlight {
  const { hallMinutes, landsAt, ...flight } = arrival;
  const suggestedExitAt = calculateSuggestedExit(landsAt, hallMinutes + booking.transferMinutes);
  return {
    ...flight,
    landsAt: landsAt.toISOString(),
    landsAfterExit: !arrival.isDisrupted && landsAt > booking.exitAt,
    suggestedExitAt: suggestedExitAt.toISOString(),
  };
}

export async function suggestExit(
  executor: Executor,
  { productId, returnFlightId }: { productId: string; returnFlightId: string },
): Promise<Date> {
  const product = await getActiveProduct(executor, productId);
  const { landsAt, hallMinutes } = await getArrival(executor, returnFlightId);
  return calculateSuggestedExit(landsAt, hallMinutes + product.transferMinutes);
}

export async function validateReturnFlight(
  executor: Executor,
  returnFlightId: string,
  entryAt: Date,
): Promise<void> {
  const { landsAt } = await getArrival(executor, returnFlightId);
  if (landsAt <= entryAt) throw createReturnFlightError('That flight lands before you park.');
}

/** Emails each member whose return flight lands after their exit, once per exit time and flight. */
export async function notifyLateReturns(context: ServerContext): Promise<void> {
  const candidates = await context.database
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.state, 'confirmed'),
        not(bookings.isLateReturnNotified),
        isNotNull(bookings.returnFlightId),
      ),
    );
  const flightIds = candidates.flatMap(booking => booking.returnFlightId ?? []);
  const arrivals = await loadArrivals(context.database, flightIds);
  const arrivalsById = new Map(arrivals.map(arrival => [arrival.id, arrival]));

  const findLateReturn = (booking: BookingRow): ReturnFlight | undefined => {
    const arrival = arrivalsById.get(booking.returnFlightId ?? '');
    const returnFlight = arrival && describeReturnFlight(arrival, booking);
    return returnFlight?.landsAfterExit ? returnFlight : undefined;
  };

  await processEach(context, candidates.filter(findLateReturn), ({ id }) =>
    context.database.transaction(async transaction => {
      const booking = await lockBooking(transaction, id);
      if (booking?.state !== 'confirmed' || booking.isLateReturnNotified) return;
      const returnFlight = findLateReturn(booking);
      if (!returnFlight) return;
      await saveBooking(transaction, id, { isLateReturnNotified: true });
      await enqueueLateReturnMail(transaction, booking, returnFlight);
    }),
  );
}

async function getArrival(executor: Executor, flightId: string): Promise<Arrival> {
  const [arrival] = await loadArrivals(executor, [flightId]);
  if (!arrival) throw createReturnFlightError('Choose a flight that lands in Auckland.');
  return arrival;
}

function createReturnFlightError(message: string): Error {
  return createValidationError([{ field: 'returnFlightId', message }]);
}
