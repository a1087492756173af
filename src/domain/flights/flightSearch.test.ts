import fc from 'fast-check';

import { buildFlight } from '../../../test/builders/flight';
import { findMatchedCodeshare, searchFlights } from './flightSearch';

const NZ101 = buildFlight({ codeshareIatas: ['SQ4281', 'UA6751'] });
const FLIGHTS = [
  buildFlight({ flightIata: 'NZ1010', otherAirportCity: 'Taupo', otherAirportIata: 'TUO' }),
  NZ101,
  buildFlight({ flightIata: 'QF140', airlineName: 'Qantas' }),
  buildFlight({
    flightIata: 'QF152',
    airlineName: 'Qantas',
    otherAirportCity: 'Melbourne',
    otherAirportIata: 'MEL',
  }),
];

function searchNumbers(query) {
  return searchFlights(FLIGHTS, query).map(flight => flight.flightIata);
}

describe('searchFlights', () => {
  it.each([
    ['an exact number first', 'NZ101', ['NZ101', 'NZ1010']],
    ['a number with a space and leading zeros', 'nz 0101', ['NZ101', 'NZ1010']],
    ['a number without its airline code', '140', ['QF140']],
    ['a codeshare number', 'sq4281', ['NZ101']],
    ['a city with a macron', 'Taupō', ['NZ1010']],
    ['an airline', 'qan', ['QF140', 'QF152']],
    ['an airline and a city together', 'qantas sydney', ['QF140']],
    ['nothing for an unknown city', 'Paris', []],
    ['nothing for a city in another script', '上海', []],
  ])('finds %s', (_name, query, expected) => {
    expect(searchNumbers(query)).toEqual(expected);
  });

  it('puts the flight first for any spelling of its number', () => {
    const spellingArbitrary = fc
      .tuple(fc.mixedCase(fc.constant('nz')), fc.constantFrom('', ' ', '-'), fc.nat(2))
      .map(([code, separator, zeroCount]) => `${code}${separator}${'0'.repeat(zeroCount)}101`);

    fc.assert(
      fc.property(spellingArbitrary, query => searchNumbers(query)[0] === 'NZ101'),
      { seed: 2027 },
    );
  });

  it('returns no flight twice for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), query => {
        const numbers = searchNumbers(query);
        return new Set(numbers).size === numbers.length;
      }),
      { seed: 2027 },
    );
  });
});

describe('findMatchedCodeshare', () => {
  it.each([
    ['ua 6751', 'UA6751'],
    ['4281', 'SQ4281'],
    ['sq', 'SQ4281'],
    ['sydney sq4281', 'SQ4281'],
    ['nz101', undefined],
    ['s', undefined],
    ['', undefined],
  ])('for "%s" returns %s', (query, expected) => {
    expect(findMatchedCodeshare(NZ101, query)).toBe(expected);
  });

  it('prefers an exact codeshare to a prefix of the operating number', () => {
    expect(findMatchedCodeshare(buildFlight({ codeshareIatas: ['VA10'] }), '10')).toBe('VA10');
  });
});
