import { buildFlight } from '../../../test/builders/flight';
import { rankReturnFlights } from './returnFlights';

const ARRIVALS = [
  ['NZ100', '08:00'],
  ['NZ102', '15:00'],
  ['NZ104', '20:00'],
].map(([flightIata, clockTime]) =>
  buildFlight({ flightIata, direction: 'arrival', scheduled: `2027-01-14T${clockTime}:00+13:00` }),
);
const STAY = { entryAt: '2027-01-12T09:00:00+13:00', exitAt: '2027-01-14T16:00:00+13:00' };

function listFlightNumbers(stay, followedFlightIds = []) {
  return rankReturnFlights(ARRIVALS, stay, followedFlightIds).map(flight => flight.flightIata);
}

it('ranks the arrival nearest to the exit first', () => {
  expect(listFlightNumbers(STAY)).toEqual(['NZ102', 'NZ104', 'NZ100']);
});

it('ranks a followed arrival above a nearer one', () => {
  expect(listFlightNumbers(STAY, ['NZ100-2027-01-14-arrival'])[0]).toBe('NZ100');
});

it('omits an arrival that lands before the entry', () => {
  const stay = { ...STAY, entryAt: '2027-01-14T09:00:00+13:00' };

  expect(listFlightNumbers(stay)).toEqual(['NZ102', 'NZ104']);
});
