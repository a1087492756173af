import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildCodeshareRecord,
  buildLiveRecord,
  buildScheduleRecord,
} from '../../../test/feed-fixtures.js';
import { toFlight } from '../flight-mappers.js';
import { flightSchema } from '../flights.dto.js';
import { parseLiveRecords, parseScheduleRecords } from './feed-parser.js';
import { mergeFlightReport } from './flight-merge.js';

function parseRecord(overrides = {}) {
  const direction = overrides.direction ?? 'departure';
  return parseLiveRecords([buildLiveRecord(overrides)], direction).reports[0];
}

describe('parseLiveRecords', () => {
  it.each([
    ['2027-01-12T14:00:00+00:00', '2027-01-12T14:00:00+13:00'],
    ['2027-07-12T14:00:00+00:00', '2027-07-12T14:00:00+12:00'],
    ['2027-04-04T02:30:00+00:00', '2027-04-04T02:30:00+13:00'],
  ])('reads %s as the Auckland wall time %s', (scheduled, expected) => {
    expect(parseRecord({ scheduled }).scheduled).toEqual(new Date(expected));
  });

  it('has no estimate for a flight on schedule', () => {
    expect(parseRecord().estimated).toBeNull();
  });

  it.each(['2027-01-12T14:00:00+00:00', null])('adds the delay when estimated is %s', estimated => {
    expect(parseRecord({ estimated, delay: 30 }).estimated).toEqual(
      new Date('2027-01-12T14:30:00+13:00'),
    );
  });

  it('prefers an estimate that differs from the schedule to the delay', () => {
    expect(parseRecord({ estimated: '2027-01-12T14:45:00+00:00', delay: 30 }).estimated).toEqual(
      new Date('2027-01-12T14:45:00+13:00'),
    );
  });

  it('adds a delay as elapsed time when daylight saving starts', () => {
    expect(parseRecord({ scheduled: '2027-09-26T01:30:00+00:00', delay: 60 }).estimated).toEqual(
      new Date('2027-09-26T03:30:00+13:00'),
    );
  });

  it('keeps the id of a flight delayed past midnight', () => {
    const report = parseRecord({ scheduled: '2027-01-12T23:50:00+00:00', delay: 90 });

    expect(report.id).toBe('NZ101-2027-01-12-departure');
  });

  it('dates an overnight arrival by its scheduled time, not by flight_date', () => {
    const report = parseRecord({ direction: 'arrival', scheduled: '2027-01-13T05:10:00+00:00' });

    expect(report.id).toBe('NZ101-2027-01-13-arrival');
  });

  it('collapses codeshares into the operating flight', () => {
    const records = [buildCodeshareRecord({ gate: '3' }), buildLiveRecord()];

    expect(parseLiveRecords(records, 'departure').reports).toMatchObject([
      { flightIata: 'NZ101', codeshareIatas: ['SQ4281'], gate: '12' },
    ]);
  });

  it('builds the operating flight from a codeshare row alone', () => {
    expect(parseLiveRecords([buildCodeshareRecord()], 'departure').reports).toMatchObject([
      { flightIata: 'NZ101', airlineName: 'air new zealand', codeshareIatas: ['SQ4281'] },
    ]);
  });

  it("uses a row's own number when its operator has none", () => {
    expect(parseRecord({ codeshared: { flight_iata: null } }).flightIata).toBe('NZ101');
  });

  it('removes leading zeros from a flight number', () => {
    expect(parseRecord({ flightIata: 'nz0006' }).flightIata).toBe('NZ6');
  });

  it.each([null, 'unknown', 'scheduled'])(
    'infers a departure from actual and status %s',
    status => {
      expect(parseRecord({ status, actual: '2027-01-12T14:04:00+00:00' }).status).toBe('active');
    },
  );

  it('infers a landing from actual', () => {
    const actual = '2027-01-12T13:55:00+00:00';

    expect(parseRecord({ direction: 'arrival', status: 'active', actual }).status).toBe('landed');
  });

  it.each([
    ['a null flight number', { flightIata: null }],
    ['an airline code without a number', { flightIata: 'NZ' }],
    ['an ICAO flight number', { flightIata: 'ANZ101' }],
    ['another airport', { iata: 'WLG' }],
    ['an impossible date', { scheduled: '2027-02-30T14:00:00+00:00' }],
  ])('skips and counts a record with %s', (_description, overrides) => {
    expect(parseLiveRecords([buildLiveRecord(overrides)], 'departure')).toEqual({
      reports: [],
      skippedRecordCount: 1,
    });
  });

  it('keeps a record whose optional values are malformed', () => {
    const report = parseRecord({ gate: '1\u00002', delay: 1e12, airlineName: 'empty' });

    expect(report).toMatchObject({ gate: null, estimated: null, airlineName: null });
  });
});

describe('parseScheduleRecords', () => {
  const parse = (...records) => parseScheduleRecords(records, 'departure', '2027-01-20').reports;

  it.each(['14:00', '2027-01-20 14:00:00'])('reads %s as Auckland time', scheduledTime => {
    expect(parse(buildScheduleRecord({ scheduledTime }))).toMatchObject([
      { id: 'NZ101-2027-01-20-departure', scheduled: new Date('2027-01-20T14:00:00+13:00') },
    ]);
  });

  it('converts codes to upper case', () => {
    expect(parse(buildScheduleRecord())).toMatchObject([
      { flightIata: 'NZ101', otherAirportIata: 'SYD', terminal: 'I' },
    ]);
  });

  it('reads an empty gate as null', () => {
    expect(parse(buildScheduleRecord({ gate: '' }))).toMatchObject([{ gate: null }]);
  });

  it('collapses codeshares into the operating flight', () => {
    const codeshared = { airline: { name: 'air new zealand' }, flight: { iataNumber: 'nz101' } };

    expect(
      parse(buildScheduleRecord(), buildScheduleRecord({ flightIata: 'sq4281', codeshared })),
    ).toMatchObject([{ flightIata: 'NZ101', codeshareIatas: ['SQ4281'] }]);
  });
});

describe('malformed records', () => {
  const malformedValue = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.stringMatching(/^20\d\d-[01]\d-[0-3]\d[T ][0-2]\d:[0-6]\d:[0-6]\d(\+00:00)?$/),
    fc.stringMatching(/^[0-2]\d:[0-6]\d$/),
    fc.constantFrom('\u0000', '\ud800', '', 'ZZZ', 'NZ0', '2099-12-31T23:59:00+00:00'),
  );

  function listPaths(value, path = []) {
    const entries = value && typeof value === 'object' ? Object.entries(value) : [];
    return entries.flatMap(([key, child]) => [[...path, key], ...listPaths(child, [...path, key])]);
  }

  function corruptOneValue(record) {
    return fc.tuple(fc.constantFrom(...listPaths(record)), malformedValue).map(([path, value]) => {
      const copy = structuredClone(record);
      path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
      return copy;
    });
  }

  it.each([
    ['live', buildCodeshareRecord(), records => parseLiveRecords(records, 'departure')],
    [
      'schedule',
      buildScheduleRecord(),
      records => parseScheduleRecords(records, 'departure', '2027-01-20'),
    ],
  ])('either skips a %s record or yields a valid flight', (_name, validRecord, parse) => {
    const property = fc.property(fc.oneof(corruptOneValue(validRecord), fc.anything()), record => {
      const { reports, skippedRecordCount } = parse([record]);

      expect(reports.length + skippedRecordCount).toBe(1);
      for (const report of reports) {
        const flight = toFlight(mergeFlightReport(undefined, report, new Date('2027-01-12')));
        expect(flightSchema.safeParse(flight).error).toBeUndefined();
        expect(JSON.stringify(flight)).not.toContain('\\u');
      }
    });

    fc.assert(property, { seed: 20270112, numRuns: 3000 });
  });
});
