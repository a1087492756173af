import { describe, expect, it } from 'vitest';
import { compareWithBaseline, createAlertBaseline } from './flight-changes.js';

const FLIGHT = {
  direction: 'departure',
  scheduled: '2027-01-12T14:00:00+13:00',
  estimated: null,
  actual: null,
  terminal: 'I',
  gate: '12',
  status: 'scheduled',
};
const TRAVEL_DAY = '2027-01-12T09:41:00+13:00';
const EARLIER_DAY = '2027-01-09T09:41:00+13:00';

/** Returns the changes reported for each state after the first. */
function listChanges(states, now = TRAVEL_DAY) {
  const [firstFlight, ...laterFlights] = states.map(state => ({ ...FLIGHT, ...state }));
  let baseline = createAlertBaseline(firstFlight);
  return laterFlights.map(flight => {
    const { changes, nextBaseline } = compareWithBaseline(baseline, flight, new Date(now));
    baseline = nextBaseline;
    return changes;
  });
}

const estimateAt = time => ({ estimated: `2027-01-12T${time}:00+13:00` });

describe('compareWithBaseline', () => {
  it('reports a cancellation once, on any day', () => {
    const states = [{}, { status: 'cancelled' }, { status: 'cancelled', gate: '15' }];

    expect(listChanges(states, EARLIER_DAY)).toEqual([['cancelled'], []]);
  });

  it('reports a diversion after departure', () => {
    const states = [{}, { status: 'diverted', actual: FLIGHT.scheduled }];

    expect(listChanges(states)).toEqual([['diverted']]);
  });

  it('reports that a cancelled flight was reinstated', () => {
    expect(listChanges([{ status: 'cancelled' }, {}])).toEqual([['reinstated']]);
  });

  it('accumulates moves of under 10 minutes', () => {
    expect(listChanges([{}, estimateAt('14:09'), estimateAt('14:18')])).toEqual([[], ['time']]);
  });

  it('reports a withdrawn delay', () => {
    expect(listChanges([estimateAt('14:30'), {}])).toEqual([['time']]);
  });

  it('reports a changed gate but not the first assignment', () => {
    expect(listChanges([{ gate: null }, { gate: '12' }, { gate: '15' }])).toEqual([[], ['gate']]);
  });

  it('ignores a time or gate change days before the flight', () => {
    expect(listChanges([{}, { ...estimateAt('15:00'), gate: '15' }], EARLIER_DAY)).toEqual([[]]);
  });

  it('reports a delay that moves the flight beyond the travel day', () => {
    expect(listChanges([{}, { estimated: '2027-01-13T18:00:00+13:00' }])).toEqual([['time']]);
  });

  it('ignores the actual time of a departed flight', () => {
    const departedState = { status: 'active', actual: '2027-01-12T14:20:00+13:00' };

    expect(listChanges([{}, departedState])).toEqual([[]]);
  });
});
