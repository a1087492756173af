import { buildFlight } from '../../../test/builders/flight';
import { buildArrival, parseTime } from '../../../test/builders/journey';
import { planImmediateNotifications } from './planNotifications';

const toInstant = clockTime => parseTime(clockTime).toISOString();

/** Follows `flight`, applies each of `updates` in turn, and returns every alert. */
function collectAlerts(flight, updates, now = parseTime('13:00')) {
  let history = { baselinesByFlightId: {}, expiryByAlertId: {} };
  let currentFlight = flight;
  return [{}, ...updates].flatMap(update => {
    currentFlight = { ...currentFlight, ...update };
    const trips = [{ flight: currentFlight, areAlertsOn: true, dataTime: now.toISOString() }];
    const plan = planImmediateNotifications(
      { trips, onceOnlyAlerts: [], pendingReminders: [], history },
      now,
    );
    history = plan.history;
    return plan.alerts;
  });
}

const collectTitles = (...parameters) => collectAlerts(...parameters).map(({ title }) => title);

describe('planImmediateNotifications', () => {
  it('does not replay what happened before the follow', () => {
    const flight = buildFlight({ status: 'delayed', estimated: toInstant('15:00') });

    expect(collectAlerts(flight, [{}])).toEqual([]);
  });

  it.each([
    [{ estimated: toInstant('14:10') }, 'NZ101 is delayed to 14:10'],
    [{ estimated: toInstant('13:45') }, 'NZ101 is now due at 13:45'],
    [{ gate: '15' }, 'NZ101 has moved to gate 15'],
    [{ terminal: 'D' }, 'NZ101 has moved to the Domestic terminal'],
    [{ status: 'active', actual: toInstant('14:20') }, 'NZ101 to Sydney has departed'],
    [{ status: 'landed' }, 'NZ101 to Sydney has landed'],
    [{ status: 'diverted' }, 'NZ101 to Sydney is diverted'],
    [{ status: 'cancelled', gate: '15' }, 'NZ101 to Sydney is cancelled'],
  ])('gives one alert for %j', (update, expectedTitle) => {
    expect(collectTitles(buildFlight(), [update, {}])).toEqual([expectedTitle]);
  });

  it('measures a time change from the last alert', () => {
    const updates = ['14:09', '14:18', '14:27'].map(time => ({ estimated: toInstant(time) }));

    expect(collectTitles(buildFlight(), updates)).toEqual(['NZ101 is delayed to 14:18']);
  });

  it('announces the first gate of a departure', () => {
    expect(collectTitles(buildFlight({ gate: null }), [{ gate: '8' }])).toEqual([
      'NZ101 leaves from gate 8',
    ]);
  });

  it('reports a return to an earlier gate', () => {
    expect(collectTitles(buildFlight(), [{ gate: '15' }, { gate: '12' }])).toHaveLength(2);
  });

  it('reports a reinstated flight', () => {
    expect(collectTitles(buildFlight({ status: 'cancelled' }), [{ status: 'scheduled' }])).toEqual([
      'NZ101 to Sydney is back on',
    ]);
  });

  it('words an incident calmly and refers to the airline', () => {
    expect(collectAlerts(buildFlight(), [{ status: 'incident' }])).toMatchObject([
      {
        title: 'Update on NZ101 to Sydney',
        body: 'There is an update about this flight. Please contact Air New Zealand for details.',
      },
    ]);
  });

  it('reports the departure of an arrival once, although its status alternates', () => {
    const updates = [{ status: 'active' }, { status: 'delayed' }, { status: 'active' }];

    expect(collectTitles(buildArrival(), updates)).toEqual(['FJ413 from Nadi has departed']);
  });

  it('gives the terminal and belt when an arrival lands', () => {
    const update = { status: 'landed', actual: toInstant('23:41'), baggageBelt: '3' };

    expect(collectAlerts(buildArrival(), [update], parseTime('23:42'))).toMatchObject([
      { body: 'Landed at 23:41, International terminal. Bags on belt 3.' },
    ]);
  });

  it('does not report a departure that was hours ago', () => {
    const update = { status: 'active', actual: toInstant('14:00') };

    expect(collectAlerts(buildFlight(), [update], parseTime('17:00'))).toEqual([]);
  });
});
