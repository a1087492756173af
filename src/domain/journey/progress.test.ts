import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildItinerary,
  buildJourneyInputs,
  buildOutletVisit,
} from '../../../test/builders/journey';
import { calculateJourney } from './calculateJourney';
import { addOutletStep } from './itineraryEdits';
import {
  markLeft,
  markStepDone,
  shortenShoppingDining,
  unmarkLeft,
  unmarkStep,
} from './progressEdits';

function buildJourney(itinerary, clockTime, inputs = {}) {
  return calculateJourney(buildJourneyInputs({ itinerary, ...inputs }), parseTime(clockTime));
}

describe('through security at 12:55, with gate time 13:20, walk 10 and dining 30', () => {
  const itinerary = markStepDone(buildItinerary(), 'screening', parseTime('12:55'));

  it('offers 15 minutes of dining', () => {
    expect(buildJourney(itinerary, '12:55').progress).toMatchObject({
      status: 'tight',
      shortening: { toMinutes: 15 },
    });
  });

  it('is 5 minutes behind at 13:15', () => {
    expect(buildJourney(itinerary, '13:15').progress).toMatchObject({
      status: 'behind',
      behindMinutes: 5,
      deadline: 'gate',
    });
  });

  it('fits exactly once the offer is accepted', () => {
    const shortened = shortenShoppingDining(buildJourney(itinerary, '12:55'));

    expect(buildJourney(shortened, '12:55').progress).toMatchObject({
      status: 'onTrack',
      spareMinutes: 0,
    });
  });

  it('shortens unassigned minutes before an outlet visit', () => {
    const itineraryWithVisit = addOutletStep(itinerary, buildOutletVisit({ minutes: 20 }));

    const shortened = shortenShoppingDining(buildJourney(itineraryWithVisit, '12:55'));

    const remainingSteps = buildJourney(shortened, '12:55').timeline.slice(3);
    expect(remainingSteps.map(({ id, minutes }) => [id, minutes])).toEqual([
      ['outlet-harbour-roast', 15],
      ['walk', 10],
    ]);
  });

  it('returns to security when that step is unmarked', () => {
    const unmarked = unmarkStep(itinerary, 'screening');

    expect(buildJourney(unmarked, '12:55').progress?.currentStep?.id).toBe('screening');
  });

  it('has no progress once leaving is unmarked', () => {
    expect(buildJourney(unmarkLeft(itinerary), '12:55').progress).toBeNull();
  });

  it('has no progress once the flight is cancelled', () => {
    const flight = buildFlight({ status: 'cancelled' });

    expect(buildJourney(itinerary, '12:55', { flight }).progress).toBeNull();
  });
});

describe('on the road', () => {
  const punctualItinerary = markLeft(buildItinerary(), parseTime('11:20'));

  it('has the buffer to spare after leaving on time', () => {
    expect(buildJourney(punctualItinerary, '11:40').progress).toMatchObject({
      status: 'onTrack',
      spareMinutes: 15,
      currentStep: { id: 'travel' },
    });
  });

  it('loses a minute for each minute that the current step overruns', () => {
    expect(buildJourney(punctualItinerary, '12:06').progress?.spareMinutes).toBe(9);
  });

  it('is behind for bag drop, which less dining cannot fix', () => {
    const lateItinerary = markLeft(buildItinerary({ hasCheckedBag: true }), parseTime('11:40'));

    expect(buildJourney(lateItinerary, '11:40').progress).toMatchObject({
      status: 'behind',
      deadline: 'bagDrop',
      behindMinutes: 5,
    });
  });

  it('is finished once the last step is marked', () => {
    const finishedItinerary = markStepDone(punctualItinerary, 'walk', parseTime('13:00'));

    expect(buildJourney(finishedItinerary, '13:30').progress?.status).toBe('finished');
  });
});
