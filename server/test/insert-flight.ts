import { flights } from '../src/flights/flights.table.js';
import { toAirportDate } from '../src/lib/airport-time.js';

/** Stores NZ101 to Sydney on 12 Jan 2027 at 14:00, with `overrides` applied to the row. */
export async function insertFlight(context, overrides = {}) {
  const {
    flightIata = 'NZ101',
    direction = 'departure',
    scheduled = '2027-01-12T14:00:00+13:00',
  } = overrides;
  const scheduledDate = toAirportDate(new Date(scheduled));
  const [row] = await context.database
    .insert(flights)
    .values({
      id: `${flightIata}-${scheduledDate}-${direction}`,
      flightIata,
      direction,
      scheduledDate,
      codeshareIatas: [],
      airlineName: 'Air New Zealand',
      otherAirportIata: 'SYD',
      otherAirportName: 'Sydney International Airport',
      otherAirportCity: 'Sydney',
      otherAirportCountryCode: 'AU',
      isInternational: true,
      terminal: 'I',
      gate: '12',
      status: 'scheduled',
      searchTerms: [],
      isLive: true,
      updatedAt: context.clock.now(),
      ...overrides,
      scheduled: new Date(scheduled),
    })
    .returning();
  return row;
}
