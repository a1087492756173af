import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildItinerary,
  buildJourneyInputs,
  buildTravelEstimate,
  TERMINALS,
} from '../../../test/builders/journey';
import { applySettings, resetStepMinutes, setParkingMinutes } from './itineraryEdits';
import { resolveSteps } from './resolveSteps';
import { findFlightTerminal } from './terminalTimings';

function resolveStep(stepId, inputs = {}, now = parseTime('09:00')) {
  return resolveSteps(buildJourneyInputs(inputs), now).find(step => step.id === stepId);
}

describe('screening', () => {
  const screening = { terminal: 'I', waitMin: 14, updatedAt: parseTime('07:55').toISOString() };

  it.each([
    ['the typical wait 6 h 01 before departure', '07:59', 20, 'estimate'],
    ['the current wait 6 h before departure', '08:00', 14, 'live'],
    ['a 30-minute-old wait as live', '08:25', 14, 'live'],
    ['a 31-minute-old wait as an estimate', '08:26', 14, 'estimate'],
    ['the typical wait when the measurement is over 6 hours old', '13:56', 20, 'estimate'],
  ])('uses %s', (_, clockTime, minutes, source) => {
    expect(resolveStep('screening', { screening }, parseTime(clockTime))).toMatchObject({
      minutes,
      source,
    });
  });

  it('is omitted for a regional gate', () => {
    const flight = buildFlight({ isInternational: false, terminal: 'D', gate: '42' });

    expect(resolveStep('screening', { flight })).toBeUndefined();
  });

  it('is included while a domestic gate is unknown', () => {
    const flight = buildFlight({ isInternational: false, terminal: 'D', gate: null });

    expect(resolveStep('screening', { flight })?.minutes).toBe(10);
  });

  it('keeps the minutes that the user entered when the wait changes', () => {
    const itinerary = buildItinerary({ stepMinutes: { screening: 35 } });

    expect(resolveStep('screening', { itinerary, screening })).toMatchObject({
      minutes: 35,
      source: 'user',
    });
  });

  it('returns to the current wait after a reset', () => {
    const edited = buildItinerary({ stepMinutes: { screening: 35 } });
    const itinerary = resetStepMinutes(edited, 'screening');

    expect(resolveStep('screening', { itinerary, screening })?.minutes).toBe(14);
  });
});

describe('the walk', () => {
  it.each([
    ['14', 10, 'typical'],
    ['15', 15, 'typical'],
    ['4B', 10, 'typical'],
    ['99', 15, 'longestWalk'],
    [null, 15, 'longestWalk'],
  ])('to gate %s takes %i minutes', (gate, minutes, basis) => {
    expect(resolveStep('walk', { flight: buildFlight({ gate }) })).toMatchObject({
      minutes,
      basis,
    });
  });
});

describe('travel', () => {
  it('is live for 15 minutes after live speeds were used', () => {
    expect(resolveStep('travel', {}, parseTime('09:15'))?.source).toBe('live');
  });

  it('is an estimate once live speeds are 16 minutes old', () => {
    expect(resolveStep('travel', {}, parseTime('09:16'))).toMatchObject({
      source: 'estimate',
      basis: 'lastKnown',
    });
  });

  it('is an estimate after a failed request', () => {
    const travelEstimate = buildTravelEstimate({ isLastKnown: true, durationMinutes: 52 });

    expect(resolveStep('travel', { travelEstimate })).toMatchObject({
      minutes: 52,
      source: 'estimate',
    });
  });

  it('uses the saved minutes on a device that has fetched none', () => {
    expect(resolveStep('travel', { travelEstimate: undefined })).toMatchObject({
      minutes: 40,
      basis: 'lastKnown',
    });
  });

  it("discards the previous route's minutes when the start point changes", () => {
    const edited = buildItinerary({ stepMinutes: { travel: 20 } });
    const itinerary = applySettings(edited, { startLat: -37.78, startLng: 175.28 });

    expect(resolveStep('travel', { itinerary, travelEstimate: undefined })?.basis).toBe('unknown');
  });

  it("keeps the user's minutes when another setting changes", () => {
    const edited = buildItinerary({ stepMinutes: { travel: 20 } });
    const itinerary = applySettings(edited, { bufferMin: 30 });

    expect(resolveStep('travel', { itinerary })?.minutes).toBe(20);
  });
});

describe('parking', () => {
  const booking = { id: 'booking-1', code: 'K7M2', productName: 'Long stay', transferMinutes: 25 };
  const userMinutesItinerary = buildItinerary({ stepMinutes: { parking: 5 } });

  it('is omitted by default', () => {
    expect(resolveStep('parking')).toBeUndefined();
  });

  it("takes a confirmed booking's transfer time", () => {
    expect(resolveStep('parking', { booking })?.minutes).toBe(25);
  });

  it("takes a driver's minutes without a booking", () => {
    expect(resolveStep('parking', { itinerary: userMinutesItinerary })?.minutes).toBe(5);
  });

  it('prefers a later booking to minutes entered without one', () => {
    expect(resolveStep('parking', { itinerary: userMinutesItinerary, booking })?.minutes).toBe(25);
  });

  it('keeps minutes entered for the booking', () => {
    const itinerary = setParkingMinutes(buildItinerary(), 35, booking.id);

    expect(resolveStep('parking', { itinerary, booking })?.minutes).toBe(35);
  });

  it('is removed with a cancelled booking, even if its minutes were edited', () => {
    const itinerary = setParkingMinutes(buildItinerary(), 35, booking.id);

    expect(resolveStep('parking', { itinerary })).toBeUndefined();
  });
});

describe('findFlightTerminal', () => {
  it('chooses by route when the feed names no terminal', () => {
    const flight = buildFlight({ terminal: null, isInternational: false });

    expect(findFlightTerminal(TERMINALS, flight)?.code).toBe('D');
  });
});
