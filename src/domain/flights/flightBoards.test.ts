import fc from 'fast-check';

import { buildFlight } from '../../../test/builders/flight';
import {
  getBoardStartMs,
  listAlternativeBoards,
  listBoardDates,
  searchBoard,
  splitBoard,
} from './flightBoards';

const NOW = '2027-01-12T09:41:00+13:00';
const START_MS = getBoardStartMs('departure', NOW);

describe('splitBoard', () => {
  it('hides a departure from more than 15 minutes ago', () => {
    const flights = [buildFlight({ scheduled: '2027-01-12T09:25:00+13:00' })];

    expect(splitBoard(flights, START_MS).listedFlights).toEqual([]);
  });

  it('lists an earlier flight that is delayed until later', () => {
    const flights = [
      buildFlight({
        scheduled: '2027-01-12T06:00:00+13:00',
        estimated: '2027-01-12T11:00:00+13:00',
      }),
    ];

    expect(splitBoard(flights, START_MS).listedFlights).toEqual(flights);
  });

  it('lists an arrival for 45 minutes after it lands', () => {
    const flights = [buildFlight({ direction: 'arrival', actual: '2027-01-12T08:56:00+13:00' })];

    expect(splitBoard(flights, getBoardStartMs('arrival', NOW)).listedFlights).toEqual(flights);
  });

  it('reveals at least one flight with each earlier start, until all are listed', () => {
    const flightsArbitrary = fc.array(
      fc
        .integer({ min: -1440, max: 1440 })
        .map(minutes => buildFlight({ scheduled: new Date(START_MS + minutes * 60_000).toJSON() })),
    );

    fc.assert(
      fc.property(flightsArbitrary, flights => {
        let split = splitBoard(flights, START_MS);
        while (split.earlierStartMs !== null) {
          const listedCount = split.listedFlights.length;
          split = splitBoard(flights, split.earlierStartMs);
          expect(split.listedFlights.length).toBeGreaterThan(listedCount);
        }
        expect(split.listedFlights).toEqual(flights);
      }),
      { seed: 2027 },
    );
  });
});

describe('searchBoard', () => {
  /** Searches flights to Sydney numbered NZ1, NZ2 and so on, one for each of `hours`. */
  function searchNumbers(hours, query) {
    const flights = hours.map((hour, index) =>
      buildFlight({ flightIata: `NZ${index + 1}`, scheduled: `2027-01-12T${hour}:00:00+13:00` }),
    );
    return searchBoard(flights, query, START_MS).listedFlights.map(flight => flight.flightIata);
  }

  it('starts seven matches at the next flight', () => {
    expect(searchNumbers(['04', '05', '06', '07', '08', '10', '11'], 'sydney')).toEqual([
      'NZ6',
      'NZ7',
    ]);
  });

  it('hides none of six matches', () => {
    expect(searchNumbers(['05', '06', '07', '08', '10', '11'], 'sydney')).toHaveLength(6);
  });

  it('hides no match when all are earlier', () => {
    expect(searchNumbers(['02', '03', '04', '05', '06', '07', '08'], 'sydney')).toHaveLength(7);
  });

  it('keeps an earlier flight that is searched by number', () => {
    const hours = ['06', ...Array(18).fill('12')];

    expect(searchNumbers(hours, 'nz1')[0]).toBe('NZ1');
  });
});

describe('listAlternativeBoards', () => {
  it('offers the other direction, then tomorrow, for today', () => {
    expect(
      listAlternativeBoards({ direction: 'departure', date: '2027-01-12' }, '2027-01-12'),
    ).toEqual([
      { direction: 'arrival', date: '2027-01-12' },
      { direction: 'departure', date: '2027-01-13' },
      { direction: 'arrival', date: '2027-01-13' },
    ]);
  });

  it('offers only the other direction for a later date', () => {
    expect(
      listAlternativeBoards({ direction: 'arrival', date: '2027-01-20' }, '2027-01-12'),
    ).toEqual([{ direction: 'departure', date: '2027-01-20' }]);
  });
});

describe('listBoardDates', () => {
  it('lists today and tomorrow without a schedule', () => {
    expect(listBoardDates('2027-01-12', null)).toEqual(['2027-01-12', '2027-01-13']);
  });

  it('ends at the last scheduled date', () => {
    expect(listBoardDates('2027-01-30', '2027-02-01')).toEqual([
      '2027-01-30',
      '2027-01-31',
      '2027-02-01',
    ]);
  });
});
