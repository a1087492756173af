import fc from 'fast-check';

import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildArrival,
  buildItinerary,
  buildJourneyInputs,
  buildOutletVisit,
} from '../../../test/builders/journey';
import { buildDailyHours, buildOutlet } from '../../../test/builders/outlet';
import { addOutletStep, calculateOutletEffect } from '../journey';
import { calculateAssistantAdvice } from './assistant';
import { createVisit } from './outletVisits';

// The journey is for 14:00 at gate 12. It leaves at 11:20, clears screening at 12:25 and has 30 minutes free.
function getAdvice({ outlets = [buildOutlet()], clockTime = '09:41', ...inputs } = {}) {
  return calculateAssistantAdvice(outlets, buildJourneyInputs(inputs), parseTime(clockTime));
}

function listNames(options) {
  return getAdvice(options).suggestions.map(({ outlet }) => outlet.name);
}

describe('the assistant’s time window', () => {
  it('starts 6 hours before the departure', () => {
    expect(getAdvice({ clockTime: '08:00' })).not.toBeNull();
  });

  it('has not started 6 hours and 1 minute before the departure', () => {
    expect(getAdvice({ clockTime: '07:59' })).toBeNull();
  });

  it('stays open through a long delay', () => {
    const flight = buildFlight({ estimated: parseTime('22:00').toISOString(), status: 'delayed' });

    expect(getAdvice({ flight, clockTime: '12:00' })).not.toBeNull();
  });

  it.each(['active', 'cancelled'])('is closed for a flight with the status %s', status => {
    expect(getAdvice({ flight: buildFlight({ status }) })).toBeNull();
  });
});

describe('the assistant’s suggestions', () => {
  it('lists up to three outlets on the route, nearest to the gate first', () => {
    const outlets = [1, 4, 10, 12, 14].map(nearestGate =>
      buildOutlet({ name: `Gate ${nearestGate}`, nearestGate }),
    );

    expect(listNames({ outlets })).toEqual(['Gate 12', 'Gate 10', 'Gate 4']);
  });

  it('lists only outlets that every route passes when the gate is unknown', () => {
    const outlets = [buildOutlet({ name: 'Hall', nearestGate: 1 }), buildOutlet()];

    expect(listNames({ outlets, flight: buildFlight({ gate: null }) })).toEqual(['Hall']);
  });

  it.each([
    ['in the other terminal', { terminal: 'D' }],
    ['before security', { airside: false, nearestGate: null }],
    ['open now but closed when the user passes', { hours: buildDailyHours('04:00', '10:00') }],
    ['that closes during the visit', { hours: buildDailyHours('04:00', '12:35') }],
    ['that is temporarily closed', { isTemporarilyClosed: true }],
  ])('omits an outlet %s', (_description, overrides) => {
    expect(listNames({ outlets: [buildOutlet(overrides)] })).toEqual([]);
  });

  it('lists an outlet that is closed now but open when the user passes', () => {
    const outlets = [buildOutlet({ hours: buildDailyHours('11:00', '23:00') })];

    expect(listNames({ outlets })).toEqual(['Harbour Roast']);
  });

  it('omits duty-free on a domestic trip', () => {
    const flight = buildFlight({ isInternational: false, terminal: 'D', gate: '29' });
    const outlets = [buildOutlet({ terminal: 'D', nearestGate: 20, category: 'duty_free' })];

    expect(listNames({ outlets, flight })).toEqual([]);
  });

  it('lists landside outlets for a regional gate, which has no screening', () => {
    const flight = buildFlight({ isInternational: false, terminal: 'D', gate: '40' });
    const outlets = [
      buildOutlet({ name: 'Jet pier', terminal: 'D', nearestGate: 20 }),
      buildOutlet({ name: 'Regional pier', terminal: 'D', nearestGate: 34, airside: false }),
    ];

    expect(listNames({ outlets, flight })).toEqual(['Regional pier']);
  });

  it('moves an added outlet to the planned visits and deducts its minutes', () => {
    const itinerary = addOutletStep(buildItinerary(), buildOutletVisit());

    expect(getAdvice({ itinerary })).toMatchObject({
      freeMinutes: 15,
      suggestions: [],
      plannedVisits: [{ outlet: { name: 'Harbour Roast' } }],
    });
  });

  it('says how much earlier to leave for a longer visit', () => {
    const advice = getAdvice({ outlets: [buildOutlet({ visitMinutes: 45 })] });

    expect(advice.suggestions).toMatchObject([{ earlierByMinutes: 15 }]);
  });

  it('offers no earlier start once the user has left', () => {
    const itinerary = buildItinerary({ leftAt: parseTime('11:20').toISOString() });
    const outlets = [buildOutlet({ visitMinutes: 45 })];

    expect(listNames({ outlets, itinerary, clockTime: '11:25' })).toEqual([]);
  });

  it('has no free time when only the walk and the buffer remain', () => {
    expect(getAdvice({ clockTime: '12:55' })).toMatchObject({ freeMinutes: 0, suggestions: [] });
  });

  it('lists open landside outlets while a greeter waits', () => {
    const outlets = [
      buildOutlet(),
      buildOutlet({ name: 'Arrivals', airside: false, nearestGate: null }),
    ];

    expect(listNames({ outlets, flight: buildArrival(), clockTime: '22:00' })).toEqual([
      'Arrivals',
    ]);
  });

  it('moves leave-by by exactly the stated minutes when a suggestion is added', () => {
    const settingsArbitrary = fc.record({
      hasCheckedBag: fc.boolean(),
      shoppingDiningMin: fc.nat(8).map(index => index * 15),
      bufferMin: fc.nat(60),
    });

    fc.assert(
      fc.property(settingsArbitrary, fc.integer({ min: 5, max: 60 }), (settings, visitMinutes) => {
        const inputs = buildJourneyInputs({ itinerary: buildItinerary(settings) });
        const outlet = buildOutlet({ visitMinutes });
        const now = parseTime('08:00');

        const { suggestions } = calculateAssistantAdvice([outlet], inputs, now);

        const { earlierByMinutes } = calculateOutletEffect(inputs, createVisit(outlet), now);
        expect(suggestions).toEqual([{ outlet, earlierByMinutes }]);
      }),
      { seed: 20_270_112, numRuns: 200 },
    );
  });
});
