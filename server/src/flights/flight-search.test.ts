import { describe, expect, it } from 'vitest';
import { buildSearchTerms, searchFlights } from './flight-search.js';

function buildFlight(flightIata, codeshareIatas, names) {
  const searchTerms = buildSearchTerms([flightIata, ...codeshareIatas], names);
  return { flightIata, codeshareIatas, searchTerms };
}

const FLIGHTS = [
  buildFlight('NZ1012', [], ['Air New Zealand', 'Whangārei']),
  buildFlight('NZ101', ['SQ4281'], ['Air New Zealand', 'Sydney International Airport']),
  buildFlight('QF140', [], ['Qantas', 'Sydney International Airport']),
  buildFlight('3C701', [], ['Air Chathams', 'Palmerston North']),
];

describe('searchFlights', () => {
  it.each([
    ['nz 0101', ['NZ101', 'NZ1012']],
    ['101', ['NZ101', 'NZ1012']],
    ['3c 0701', ['3C701']],
    ['SQ4281', ['NZ101']],
    ['whangarei', ['NZ1012']],
    ['WHANGĀREI', ['NZ1012']],
    ['air nz', ['NZ1012', 'NZ101']],
    ['north', ['3C701']],
    ['sydney qantas', ['QF140']],
    ['international', []],
    ['ydney', []],
  ])('finds %j as %j', (query, expected) => {
    expect(searchFlights(FLIGHTS, query).map(flight => flight.flightIata)).toEqual(expected);
  });
});
