import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildArrival,
  buildItinerary,
  buildJourneyInputs,
  buildOutletVisit,
} from '../../../test/builders/journey';
import { buildOutlet } from '../../../test/builders/outlet';
import { addOutletStep } from '../journey';
import { findVisitRestriction, previewVisit } from './outletVisits';

const domesticFlight = buildFlight({ isInternational: false, terminal: 'D', gate: '29' });

describe('findVisitRestriction', () => {
  it.each([
    ['otherTerminal', domesticFlight, {}],
    ['internationalOnly', domesticFlight, { terminal: 'D', category: 'tax_free' }],
    ['afterSecurity', buildArrival(), {}],
    ['afterSecurity', { ...domesticFlight, gate: '40' }, { terminal: 'D' }],
    ['temporarilyClosed', buildFlight(), { isTemporarilyClosed: true }],
    [null, buildFlight(), { category: 'duty_free' }],
  ])('returns %s', (expected, flight, outletOverrides) => {
    const inputs = buildJourneyInputs({ flight });

    expect(findVisitRestriction(buildOutlet(outletOverrides), inputs)).toBe(expected);
  });

  it('refuses a landside outlet once the user is through security', () => {
    const steps = buildItinerary().steps.map(step =>
      step.type === 'screening' ? { ...step, completedAt: parseTime('12:25').toISOString() } : step,
    );
    const inputs = buildJourneyInputs({ itinerary: buildItinerary({ steps }) });

    expect(findVisitRestriction(buildOutlet({ airside: false }), inputs)).toBe('beforeSecurity');
  });
});

// The journey leaves at 11:20, clears screening at 12:25 and has 30 unassigned minutes.
describe('previewVisit', () => {
  it('keeps leave-by for a visit within the unassigned minutes', () => {
    expect(previewVisit(buildJourneyInputs(), buildOutlet(), 30, parseTime('09:41'))).toMatchObject(
      {
        fit: 'fits',
        leaveBy: parseTime('11:20'),
        startTime: parseTime('12:25'),
      },
    );
  });

  it('moves leave-by by the minutes beyond the unassigned ones', () => {
    expect(previewVisit(buildJourneyInputs(), buildOutlet(), 45, parseTime('09:41'))).toMatchObject(
      {
        fit: 'earlierStart',
        leaveBy: parseTime('11:05'),
        earlierByMinutes: 15,
      },
    );
  });

  it('is too long when the new leave-by has passed', () => {
    expect(previewVisit(buildJourneyInputs(), buildOutlet(), 45, parseTime('11:10')).fit).toBe(
      'tooLong',
    );
  });

  it('counts the minutes of the visit that it replaces as available', () => {
    const itinerary = addOutletStep(buildItinerary(), buildOutletVisit({ minutes: 20 }));

    const preview = previewVisit(
      buildJourneyInputs({ itinerary }),
      buildOutlet(),
      30,
      parseTime('09:41'),
    );

    expect(preview).toMatchObject({ fit: 'fits', availableMinutes: 30 });
  });
});
