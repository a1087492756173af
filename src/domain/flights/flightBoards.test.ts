import fc from 'fast-check';

import { buildFlight } from '../../../test/builders/flight';
import { getBoardStartMs, listAlternativeBoards, listBoardDates, splitBoard } from './flightBoards';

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
