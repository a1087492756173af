import type {
  Flight,
  Itinerary,
  ItineraryStep,
  ScreeningTime,
  Terminal,
} from '../../api/generated';

export type ItineraryState = Itinerary['state'];
export type TravelMode = Itinerary['mode'];
export type StartPoint = Pick<Itinerary, 'startLat' | 'startLng' | 'startLabel' | 'startPrecision'>;

/** The choices that Journey Setup collects. */
export type JourneySettings = StartPoint &
  Pick<Itinerary, 'mode' | 'hasCheckedBag' | 'shoppingDiningMin' | 'bufferMin'>;

export interface TravelEstimate {
  durationMinutes: number;
  source: 'live' | 'estimate';
  isHeavyTraffic: boolean;
  /** True if the latest request failed, or if the value was requested for another flight. */
  isLastKnown: boolean;
  updatedAt: string;
}

export interface LinkedBooking {
  id: string;
  code: string;
  productName: string;
  transferMinutes: number;
}

export interface JourneyInputs {
  itinerary: Itinerary;
  flight: Flight;
  terminal: Terminal;
  screening?: ScreeningTime;
  travelEstimate?: TravelEstimate;
  booking?: LinkedBooking;
}

/** A duration and where it came from. */
export interface StepTiming {
  minutes: number;
  basis: 'user' | 'live' | 'lastKnown' | 'typical' | 'longestWalk' | 'booking' | 'unknown';
  /** When the data was measured. Set only for the `live` and `lastKnown` bases. */
  measuredAt?: string;
}

export type ResolvedStep = Omit<ItineraryStep, 'order'> &
  StepTiming & {
    /** The timing that applies without the user's edit. Absent for a step that the user added. */
    automaticTiming?: StepTiming;
  };

export type TimelineStep = ResolvedStep & { startTime: Date; endTime: Date };

export type Deadline = 'gate' | 'bagDrop' | 'arrivalsHall';

export interface JourneyProgress {
  /** The first step that is not done; null once every step is. */
  currentStep: TimelineStep | null;
  /**
   * `tight`: the plan fits only with less shopping and dining.
   * `behind`: it does not fit even with none.
   */
  status: 'onTrack' | 'tight' | 'behind' | 'finished';
  /** The deadline that `spareMinutes` or `behindMinutes` refers to. */
  deadline: Deadline;
  spareMinutes: number;
  behindMinutes: number;
  /** Set when `tight`: the remaining shopping and dining that fits, and the reduction to reach it. */
  shortening: { toMinutes: number; byMinutes: number } | null;
}

export interface Journey {
  itinerary: Itinerary;
  flight: Flight;
  kind: 'departure' | 'pickup';
  state: ItineraryState;
  leaveBy: Date;
  /** The deadline that determines `leaveBy`. */
  deadline: Deadline;
  /** The gate time of a departure, or when a pick-up's passenger reaches the arrivals hall. */
  targetTime: Date;
  /** Null unless a bag is checked. */
  bagDropCutoff: Date | null;
  /** The end of the travel step. */
  airportArrivalTime: Date;
  /** The user's steps in order, without the buffer. */
  timeline: TimelineStep[];
  /** The end of the last step. */
  finishTime: Date;
  bufferMinutes: number;
  /** Minutes between the end of the buffer and `targetTime`, caused by an earlier bag-drop cut-off. */
  slackMinutes: number;
  /** A pick-up passenger's step from landing to the arrivals hall. */
  arrivalStep: TimelineStep | null;
  /** False until travel minutes are known. `leaveBy` must not be shown before then. */
  hasTravelTime: boolean;
  isHeavyTraffic: boolean;
  booking: LinkedBooking | null;
  /** Null until the user marks that they have left. */
  progress: JourneyProgress | null;
}
