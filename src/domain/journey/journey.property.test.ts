import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import fc from 'fast-check';
import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildItinerary,
  buildJourneyInputs,
  buildOutletVisit,
  buildTravelEstimate,
} from '../../../test/builders/journey';
import { calculateJourney } from './calculateJourney';
import { calculateFreeTime, calculateOutletEffect } from './freeTime';
import {
  addCustomStep,
  addOutletStep,
  createItinerarySnapshot,
  removeStep,
  setStepMinutes,
} from './itineraryEdits';
import { markStepDone, shortenShoppingDining } from './progressEdits';

const OPTIONS = { seed: 20270112, numRuns: 500 };
const NOW = parseTime('00:30');

const minutesArbitrary = fc.integer({ min: 1, max: 60 });
const outletIdArbitrary = fc.constantFrom('a', 'b', 'c');

const editArbitrary = fc.oneof(
  fc
    .record({ outletId: outletIdArbitrary, minutes: minutesArbitrary, isAirside: fc.boolean() })
    .map(visit => itinerary => addOutletStep(itinerary, buildOutletVisit(visit))),
  fc
    .record({
      label: fc.constant('Stop'),
      minutes: minutesArbitrary,
      placement: fc.constantFrom('onTheWay', 'beforeSecurity', 'afterSecurity'),
    })
    .map(step => itinerary => addCustomStep(itinerary, step)),
  fc
    .tuple(fc.constantFrom('checkin', 'screening', 'walk', 'shopping-dining'), minutesArbitrary)
    .map(
      ([stepId, minutes]) =>
        itinerary =>
          setStepMinutes(itinerary, stepId, minutes),
    ),
  outletIdArbitrary.map(outletId => itinerary => removeStep(itinerary, `outlet-${outletId}`)),
);

const inputsArbitrary = fc
  .record({
    delayMinutes: fc.integer({ min: -10, max: 300 }),
    isInternational: fc.boolean(),
    gate: fc.constantFrom(null, '6', '16', '29', '42'),
    hasCheckedBag: fc.boolean(),
    bufferMin: fc.integer({ min: 0, max: 60 }),
    durationMinutes: fc.integer({ min: 5, max: 200 }),
    edits: fc.array(editArbitrary, { maxLength: 6 }),
  })
  .map(({ delayMinutes, isInternational, gate, durationMinutes, edits, ...settings }) =>
    buildJourneyInputs({
      flight: buildFlight({
        isInternational,
        gate,
        estimated: addMinutes(parseTime('14:00'), delayMinutes).toISOString(),
      }),
      itinerary: edits.reduce((itinerary, edit) => edit(itinerary), buildItinerary(settings)),
      travelEstimate: buildTravelEstimate({ durationMinutes }),
    }),
  );

it('leaves at the latest time that meets every deadline with the whole buffer', () => {
  fc.assert(
    fc.property(inputsArbitrary, inputs => {
      const { timeline, finishTime, targetTime, bagDropCutoff } = calculateJourney(inputs, NOW);
      const checkInEndTime = timeline.find(step => step.type === 'checkin').endTime;

      const smallestMargin = Math.min(
        differenceInMinutes(targetTime, finishTime),
        bagDropCutoff ? differenceInMinutes(bagDropCutoff, checkInEndTime) : Infinity,
      );

      expect(smallestMargin).toBe(inputs.itinerary.bufferMin);
    }),
    OPTIONS,
  );
});

it('never moves leave-by for an airside visit that fits the free time', () => {
  fc.assert(
    fc.property(inputsArbitrary, inputs => {
      const { freeMinutes } = calculateFreeTime(calculateJourney(inputs, NOW), NOW);
      const visit = buildOutletVisit({ minutes: freeMinutes });

      expect(calculateOutletEffect(inputs, visit, NOW).earlierByMinutes).toBe(0);
    }),
    OPTIONS,
  );
});

it('gives the same leave-by on a device that has only the synced itinerary', () => {
  fc.assert(
    fc.property(inputsArbitrary, inputs => {
      const journey = calculateJourney(inputs, NOW);
      const itinerary = createItinerarySnapshot(journey, NOW);

      const synced = calculateJourney({ ...inputs, itinerary, travelEstimate: undefined }, NOW);

      expect(synced.leaveBy).toEqual(journey.leaveBy);
    }),
    OPTIONS,
  );
});

it('always fits the plan after the offered shortening', () => {
  fc.assert(
    fc.property(
      inputsArbitrary,
      minutesArbitrary,
      fc.nat(20),
      (inputs, lateMinutes, elapsedMinutes) => {
        const checkIn = calculateJourney(inputs, NOW).timeline.find(({ id }) => id === 'checkin');
        const markTime = addMinutes(checkIn.endTime, inputs.itinerary.bufferMin + lateMinutes);
        const now = addMinutes(markTime, elapsedMinutes);
        const itinerary = markStepDone(inputs.itinerary, 'checkin', markTime);
        const journey = calculateJourney({ ...inputs, itinerary }, now);
        fc.pre(journey.progress.status === 'tight');

        const shortened = { ...inputs, itinerary: shortenShoppingDining(journey) };

        expect(calculateJourney(shortened, now).progress.status).toBe('onTrack');
      },
    ),
    OPTIONS,
  );
});
