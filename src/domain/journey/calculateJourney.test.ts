import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildArrival,
  buildItinerary,
  buildJourneyInputs,
  buildOutletVisit,
} from '../../../test/builders/journey';
import { formatTime, formatTimeWithDay } from '../../lib';
import { calculateJourney } from './calculateJourney';
import { addCustomStep, addOutletStep } from './itineraryEdits';

const NOW = parseTime('09:00');

function buildJourney(inputs = {}) {
  return calculateJourney(buildJourneyInputs(inputs), NOW);
}

describe('a departure without a bag', () => {
  const itinerary = buildItinerary({ stepMinutes: { checkin: 0, walk: 0 } });

  it('leaves at 11:35 for 14:00 with travel 40, screening 20, dining 30 and buffer 15', () => {
    expect(buildJourney({ itinerary }).leaveBy).toEqual(parseTime('11:35'));
  });

  it('leaves 30 minutes later after a 30-minute delay', () => {
    const flight = buildFlight({ estimated: parseTime('14:30').toISOString() });

    expect(buildJourney({ itinerary, flight }).leaveBy).toEqual(parseTime('12:05'));
  });

  it('reaches the gate 40 minutes before an international departure', () => {
    expect(buildJourney().targetTime).toEqual(parseTime('13:20'));
  });

  it('reaches the gate 30 minutes before a domestic departure', () => {
    const flight = buildFlight({ isInternational: false, terminal: 'D', gate: '29' });

    expect(buildJourney({ flight }).targetTime).toEqual(parseTime('13:30'));
  });

  it('starts each step when the previous one ends', () => {
    const startTimes = buildJourney().timeline.map(step => [step.id, formatTime(step.startTime)]);

    expect(startTimes).toEqual([
      ['travel', '11:20'],
      ['checkin', '12:00'],
      ['screening', '12:05'],
      ['shopping-dining', '12:25'],
      ['walk', '12:55'],
    ]);
  });

  it.each([
    ['starts', '2027-09-26T06:10:00+13:00', '2027-09-26T01:30:00+12:00'],
    ['ends', '2027-04-04T05:10:00+12:00', '2027-04-04T02:30:00+13:00'],
  ])(
    'subtracts 220 elapsed minutes on the night that daylight saving %s',
    (_, scheduled, expected) => {
      const flight = buildFlight({ scheduled });
      const longItinerary = buildItinerary({ stepMinutes: { travel: 100 } });

      expect(buildJourney({ flight, itinerary: longItinerary }).leaveBy).toEqual(
        new Date(expected),
      );
    },
  );
});

describe('a departure with a bag', () => {
  const itinerary = buildItinerary({ hasCheckedBag: true, stepMinutes: { walk: 0 } });
  const delayedFlight = buildFlight({ estimated: parseTime('14:30').toISOString() });

  it('leaves at 11:20 with cut-off 90, travel 40, bag drop 15 and buffer 15', () => {
    expect(buildJourney({ itinerary }).leaveBy).toEqual(parseTime('11:20'));
  });

  it('still leaves at 11:20 after a 30-minute delay', () => {
    expect(buildJourney({ itinerary, flight: delayedFlight }).leaveBy).toEqual(parseTime('11:20'));
  });

  it('names bag drop as the deadline, and the delay as slack', () => {
    expect(buildJourney({ itinerary, flight: delayedFlight })).toMatchObject({
      deadline: 'bagDrop',
      bagDropCutoff: parseTime('12:30'),
      slackMinutes: 30,
    });
  });

  it('names the gate as the deadline when it needs the earlier start', () => {
    const longDiningItinerary = { ...itinerary, shoppingDiningMin: 60 };

    expect(buildJourney({ itinerary: longDiningItinerary })).toMatchObject({
      deadline: 'gate',
      leaveBy: parseTime('10:50'),
    });
  });

  it('closes bag drop 120 minutes before a flight to the USA', () => {
    const flight = buildFlight({ otherAirportCountryCode: 'US' });

    expect(buildJourney({ itinerary, flight }).bagDropCutoff).toEqual(parseTime('12:00'));
  });

  it('counts a stop on the way towards the cut-off', () => {
    const customStep = { label: 'Petrol', minutes: 10, placement: 'onTheWay' } as const;

    const journey = buildJourney({
      itinerary: addCustomStep(itinerary, customStep),
      flight: delayedFlight,
    });

    expect(journey.leaveBy).toEqual(parseTime('11:10'));
  });
});

describe('a pick-up', () => {
  const flight = buildArrival({ estimated: '2027-01-13T01:20:00+13:00', status: 'delayed' });
  const itinerary = buildItinerary({ flight, bufferMin: 0, stepMinutes: { travel: 25 } });

  it('leaves at Wed 01:15 for a 01:20 landing with hall 30, travel 25 and parking 10', () => {
    const { leaveBy } = buildJourney({ flight, itinerary });

    expect(formatTimeWithDay(leaveBy, flight.scheduled)).toBe('Wed 01:15');
  });

  it('allows 10 minutes to the hall for a domestic arrival', () => {
    const domesticFlight = buildArrival({ isInternational: false, terminal: 'D' });

    expect(buildJourney({ flight: domesticFlight }).arrivalStep?.minutes).toBe(10);
  });

  it('uses the hall minutes that the user entered', () => {
    const edited = buildItinerary({ flight, stepMinutes: { arrival: 45 } });

    expect(formatTime(buildJourney({ flight, itinerary: edited }).targetTime)).toBe('02:05');
  });

  it('counts from the actual landing once it is known', () => {
    const landedFlight = { ...flight, actual: '2027-01-13T01:05:00+13:00' };

    expect(formatTime(buildJourney({ flight: landedFlight, itinerary }).leaveBy)).toBe('01:00');
  });

  it('omits parking for a kerbside pick-up', () => {
    const journey = buildJourney({ flight, itinerary: { ...itinerary, mode: 'dropoff' } });

    expect(formatTime(journey.leaveBy)).toBe('01:25');
  });

  it('spends the buffer on an outlet before leaving earlier', () => {
    const visit = buildOutletVisit({ isAirside: false, minutes: 20 });
    const itineraryWithVisit = addOutletStep({ ...itinerary, bufferMin: 15 }, visit);

    expect(formatTime(buildJourney({ flight, itinerary: itineraryWithVisit }).leaveBy)).toBe(
      '00:55',
    );
  });
});
