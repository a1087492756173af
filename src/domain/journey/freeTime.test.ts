import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildArrival,
  buildItinerary,
  buildJourneyInputs,
  buildOutletVisit,
} from '../../../test/builders/journey';
import { calculateJourney } from './calculateJourney';
import { calculateFreeTime, calculateOutletEffect } from './freeTime';
import { addOutletStep, removeStep } from './itineraryEdits';
import { markStepDone } from './progressEdits';

function getFreeTime(inputs, clockTime = '09:00') {
  const now = parseTime(clockTime);
  return calculateFreeTime(calculateJourney(buildJourneyInputs(inputs), now), now);
}

describe('calculateFreeTime', () => {
  it('equals the unassigned minutes, starting when screening ends', () => {
    expect(getFreeTime({})).toMatchObject({ freeMinutes: 30, passTime: parseTime('12:25') });
  });

  it('excludes the outlets already added', () => {
    const itinerary = addOutletStep(buildItinerary(), buildOutletVisit({ minutes: 20 }));

    expect(getFreeTime({ itinerary }).freeMinutes).toBe(10);
  });

  it('counts from now once the planned screening time has passed', () => {
    expect(getFreeTime({}, '12:45').freeMinutes).toBe(10);
  });

  it('is never negative', () => {
    expect(getFreeTime({}, '13:15').freeMinutes).toBe(0);
  });

  it('includes the delay of a flight whose bag drop has not moved', () => {
    const flight = buildFlight({ estimated: parseTime('15:00').toISOString() });
    const itinerary = buildItinerary({ hasCheckedBag: true });

    expect(getFreeTime({ flight, itinerary }).freeMinutes).toBe(80);
  });

  it('counts from the time that security was marked done', () => {
    const itinerary = markStepDone(
      buildItinerary({ bufferMin: 0 }),
      'screening',
      parseTime('12:55'),
    );

    expect(getFreeTime({ itinerary }, '12:55')).toMatchObject({
      freeMinutes: 15,
      canLeaveEarlier: false,
    });
  });

  it("equals a greeter's wait in the terminal", () => {
    expect(getFreeTime({ flight: buildArrival() }).freeMinutes).toBe(15);
  });
});

describe('adding an outlet', () => {
  const NOW = parseTime('09:00');

  it.each([
    [30, 0],
    [45, 15],
  ])('for %i of 30 unassigned minutes makes leave-by %i minutes earlier', (minutes, expected) => {
    const effect = calculateOutletEffect(buildJourneyInputs(), buildOutletVisit({ minutes }), NOW);

    expect(effect.earlierByMinutes).toBe(expected);
  });

  it('puts a landside outlet before screening', () => {
    const visit = buildOutletVisit({ isAirside: false });

    const { journey } = calculateOutletEffect(buildJourneyInputs(), visit, NOW);

    expect(journey.timeline.slice(2, 4).map(step => step.id)).toEqual([
      'outlet-harbour-roast',
      'screening',
    ]);
  });

  it('twice changes its minutes without a second step', () => {
    const firstItinerary = addOutletStep(buildItinerary(), buildOutletVisit({ minutes: 15 }));

    const secondItinerary = addOutletStep(firstItinerary, buildOutletVisit({ minutes: 25 }));

    expect(secondItinerary.steps.filter(step => step.refId).map(step => step.minutes)).toEqual([
      25,
    ]);
  });

  it('and removing it restores the itinerary', () => {
    const itinerary = buildItinerary();

    const restored = removeStep(
      addOutletStep(itinerary, buildOutletVisit()),
      'outlet-harbour-roast',
    );

    expect(restored).toEqual(itinerary);
  });
});
