import { describe, expect, it } from 'vitest';
import { buildCodeshareRecord, buildLiveRecord } from '../../../test/feed-fixtures.js';
import { parseLiveRecords } from './feed-parser.js';
import { mergeFlightReport } from './flight-merge.js';

const NOW = new Date('2027-01-12T09:41:00+13:00');
const ACTUAL = '2027-01-12T14:20:00+00:00';

/** Applies one record for each poll, and returns the stored row. */
function mergeRecords(...records) {
  return records.reduce((previous, record) => {
    const direction = record.departure.iata === 'AKL' ? 'departure' : 'arrival';
    const [report] = parseLiveRecords([record], direction).reports;
    return mergeFlightReport(previous, report, NOW) ?? previous;
  }, undefined);
}

const mergePolls = (...overrides) => mergeRecords(...overrides.map(buildLiveRecord));

describe('status', () => {
  it.each([
    [14, 'scheduled'],
    [15, 'delayed'],
  ])('of a departure %i minutes late is %s', (delay, expected) => {
    expect(mergePolls({ delay }).status).toBe(expected);
  });

  it('of a late flight that has departed is active', () => {
    expect(mergePolls({ delay: 20, actual: ACTUAL }).status).toBe('active');
  });

  it('of a late arrival in the air is delayed', () => {
    expect(mergePolls({ direction: 'arrival', status: 'active', delay: 20 }).status).toBe(
      'delayed',
    );
  });

  it('returns to scheduled when the delay is withdrawn', () => {
    expect(mergePolls({ delay: 30 }, { delay: null })).toMatchObject({
      status: 'scheduled',
      estimated: null,
    });
  });

  it('stays cancelled when the next record has no status', () => {
    expect(mergePolls({ status: 'cancelled' }, { status: null }).status).toBe('cancelled');
  });

  it('returns to scheduled when a cancelled flight is reinstated', () => {
    expect(mergePolls({ status: 'cancelled' }, { status: 'scheduled' }).status).toBe('scheduled');
  });

  it('stays active when the next record loses the actual time', () => {
    expect(mergePolls({ actual: ACTUAL }, { actual: null }).status).toBe('active');
  });
});

describe('the other airport', () => {
  it.each([
    ['SYD', 'Sydney', true],
    ['MCY', 'Sunshine Coast', true],
    ['RAR', 'Rarotonga', true],
    ['NLK', 'Norfolk Island', true],
    ['DPS', 'Denpasar (Bali)', true],
    ['NAN', 'Nadi', true],
    ['IUE', 'Niue', true],
    ['CHT', 'Chatham Islands', false],
    ['WAG', 'Whanganui', false],
    ['GBZ', 'Great Barrier Island', false],
  ])('%s is in %s', (iata, otherAirportCity, isInternational) => {
    expect(mergePolls({ other: { iata } })).toMatchObject({ otherAirportCity, isInternational });
  });

  it.each([
    ['I', true],
    ['D', false],
  ])('is classified by terminal %s when it is unknown', (terminal, isInternational) => {
    expect(mergePolls({ terminal, other: { iata: 'QQQ', airport: 'New Field' } })).toMatchObject({
      otherAirportCity: 'New Field',
      otherAirportCountryCode: null,
      isInternational,
    });
  });
});

describe('the airline name', () => {
  it.each([
    ['air new zealand', 'Air New Zealand'],
    ['latam airlines', 'LATAM Airlines'],
    [null, 'NZ'],
  ])('%s is stored as %s', (airlineName, expected) => {
    expect(mergePolls({ airlineName }).airlineName).toBe(expected);
  });

  it('keeps its own capitals when a later record is in lower case', () => {
    const row = mergePolls({ airlineName: 'SriLankan' }, { airlineName: 'srilankan' });

    expect(row.airlineName).toBe('SriLankan');
  });
});

describe('mergeFlightReport', () => {
  it('keeps a gate, terminal and belt that turn null', () => {
    const row = mergePolls(
      { direction: 'arrival', baggage: 'ITB2' },
      { direction: 'arrival', gate: null, terminal: null, baggage: null },
    );

    expect(row).toMatchObject({ gate: '12', terminal: 'I', baggageBelt: '2' });
  });

  it('keeps a codeshare whose row disappears', () => {
    expect(mergeRecords(buildCodeshareRecord(), buildLiveRecord()).codeshareIatas).toEqual([
      'SQ4281',
    ]);
  });

  it('increases updatedAt when the clock has not advanced', () => {
    expect(mergePolls({}, { gate: '15' }).updatedAt).toEqual(
      new Date('2027-01-12T09:41:00.001+13:00'),
    );
  });
});
