import type { Flight, Itinerary, ItineraryStep } from '../../api/generated';
import { UNASSIGNED_STEP_ID } from './steps';
import type { JourneySettings, StartPoint } from './types';

export const EMPTY_START_POINT: StartPoint = {
  startLat: null,
  startLng: null,
  startLabel: '',
  startPrecision: 'none',
};

export const DEFAULT_SETTINGS: JourneySettings = {
  ...EMPTY_START_POINT,
  mode: 'drive',
  hasCheckedBag: null,
  shoppingDiningMin: 30,
  bufferMin: 15,
};

const PICKUP_PARKING_MINUTES = 10;

export function getStartPoint(source: StartPoint): StartPoint {
  const { startLat, startLng, startLabel, startPrecision } = source;
  return { startLat, startLng, startLabel, startPrecision };
}

function createStep(type: ItineraryStep['type'], overrides: Partial<ItineraryStep> = {}) {
  const step: ItineraryStep = {
    id: type,
    type,
    minutes: 0,
    refId: null,
    label: null,
    order: 0,
    source: 'estimate',
    completedAt: null,
  };
  return { ...step, ...overrides };
}

function createStandardSteps(flight: Flight): ItineraryStep[] {
  if (flight.direction === 'arrival') {
    return [
      createStep('travel'),
      createStep('parking', { minutes: PICKUP_PARKING_MINUTES, source: 'user' }),
      createStep('arrival'),
    ];
  }
  return [
    createStep('travel'),
    createStep('parking'),
    createStep('checkin'),
    createStep('screening'),
    createStep('dine', { id: UNASSIGNED_STEP_ID, source: 'user' }),
    createStep('walk'),
  ];
}

/**
 * Creates a draft with every standard step. A step that does not apply, such as parking without a
 * booking, stays in the itinerary and is omitted from the timeline.
 */
export function createItinerary(
  id: string,
  flight: Flight,
  settings: Partial<JourneySettings>,
  now: Date,
): Itinerary {
  const isPickup = flight.direction === 'arrival';
  return {
    ...DEFAULT_SETTINGS,
    ...settings,
    ...(isPickup && { hasCheckedBag: null, shoppingDiningMin: 0 }),
    id,
    flightId: flight.id,
    remindersOn: true,
    leaveBy: flight.scheduled,
    state: 'draft',
    leftAt: null,
    steps: createStandardSteps(flight).map((step, order) => ({ ...step, order })),
    updatedAt: now.toISOString(),
  };
}
