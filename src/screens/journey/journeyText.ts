import type { Flight } from '../../api/generated';
import type { IconName } from '../../components';
import {
  isJourneyEditable,
  isOutletStep,
  type Journey,
  type StartPoint,
  type TimelineStep,
  type TravelMode,
} from '../../domain/journey';
import { formatTime, formatTimeWithDay, joinDetails } from '../../lib';
import type { ColorName } from '../../theme';

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  drive: 'car-outline',
  dropoff: 'account-arrow-right-outline',
  transit: 'bus',
};

export function formatGate(flight: Flight): string {
  return flight.gate ? `gate ${flight.gate}` : 'the gate';
}

export function getLeaveByLabel({ startPrecision }: StartPoint): string {
  return startPrecision === 'position' ? 'leave by' : 'leave home by';
}

/** Splits "12 Queen Street, Auckland Central, Auckland" into its first part and the rest. */
export function splitAddressLabel(label: string): { title: string; locality: string } {
  const [title = '', ...localityParts] = label.split(', ');
  return { title, locality: localityParts.join(', ') };
}

export function isApproximateStart({ startPrecision }: StartPoint): boolean {
  return startPrecision === 'street' || startPrecision === 'suburb';
}

/** Says which deadline determines the leave-by time. */
export function formatDeadline({ deadline, bagDropCutoff, targetTime, flight, leaveBy }: Journey) {
  if (deadline === 'bagDrop' && bagDropCutoff) {
    return `To drop your bag by ${formatTimeWithDay(bagDropCutoff, leaveBy)}`;
  }
  const time = formatTimeWithDay(targetTime, leaveBy);
  return deadline === 'arrivalsHall'
    ? `To meet them at ${time}`
    : `To be at ${formatGate(flight)} by ${time}`;
}

export interface StepAppearance {
  title: string;
  icon: IconName;
  /** The label of the button that marks the step as done. */
  doneLabel: string;
}

export function getStepAppearance(step: TimelineStep, journey: Journey): StepAppearance {
  const { itinerary, flight, booking, kind } = journey;
  const label = step.label ?? '';

  switch (step.type) {
    case 'travel': {
      const titles: Record<TravelMode, string> = {
        drive: 'Drive',
        dropoff: kind === 'pickup' ? 'Drive to the kerb' : 'Ride to the airport',
        transit: 'Public transport',
      };
      const icon = TRAVEL_MODE_ICONS[itinerary.mode];
      return { title: titles[itinerary.mode], icon, doneLabel: 'I’m at the airport' };
    }
    case 'parking': {
      const title = booking ? `Parking: ${booking.productName}` : 'Parking';
      return { title, icon: 'parking', doneLabel: 'I’m in the terminal' };
    }
    case 'checkin':
      return itinerary.hasCheckedBag
        ? { title: 'Bag drop', icon: 'bag-suitcase-outline', doneLabel: 'I’ve dropped my bag' }
        : { title: 'Check-in', icon: 'ticket-confirmation-outline', doneLabel: 'I’ve checked in' };
    case 'screening':
      return { title: 'Security', icon: 'shield-check-outline', doneLabel: 'I’m through security' };
    case 'shop':
    case 'dine': {
      const icon = step.type === 'shop' ? 'shopping-outline' : 'silverware-fork-knife';
      return isOutletStep(step)
        ? { title: label, icon, doneLabel: `I’ve finished at ${label}` }
        : { title: 'Shopping and dining', icon, doneLabel: 'I’m off to the gate' };
    }
    case 'walk':
      return { title: `Walk to ${formatGate(flight)}`, icon: 'walk', doneLabel: 'I’m at the gate' };
    case 'custom':
      return { title: label, icon: 'map-marker-plus-outline', doneLabel: `Done: ${label}` };
    case 'arrival':
      return flight.isInternational
        ? { title: 'Passports, bags and customs', icon: 'passport', doneLabel: 'They’re here' }
        : {
            title: 'Off the plane and bags',
            icon: 'bag-suitcase-outline',
            doneLabel: 'They’re here',
          };
  }
}

export interface StepSource {
  text: string;
  color?: ColorName;
}

/** Says where a step's minutes came from. Stale and heavy-traffic values take the warning colour. */
export function getStepSource(step: TimelineStep, journey: Journey, today: Date): StepSource {
  switch (step.basis) {
    case 'user':
      return { text: 'Your choice' };
    case 'live':
      if (step.type !== 'travel') return { text: 'Live wait', color: 'primary' };
      return journey.isHeavyTraffic
        ? { text: 'Heavy traffic, live', color: 'warning' }
        : { text: 'Live traffic', color: 'primary' };
    case 'lastKnown':
      return step.measuredAt
        ? { text: `Estimate, from ${formatTimeWithDay(step.measuredAt, today)}`, color: 'warning' }
        : { text: 'Saved estimate', color: 'warning' };
    case 'typical':
      return { text: step.type === 'travel' ? 'Estimate for this hour' : 'Estimate' };
    case 'longestWalk':
      return { text: 'Estimate, furthest gate' };
    case 'booking':
      return { text: 'Booked' };
    case 'unknown':
      return { text: 'Travel time needed', color: 'warning' };
  }
}

/** The line under a step's title: its source, plus a booking code, cut-off or completion time. */
export function getStepDetail(step: TimelineStep, journey: Journey, today: Date): StepSource {
  if (journey.progress && step.completedAt) {
    return { text: `Done by ${formatTime(step.completedAt)}`, color: 'primary' };
  }
  // Nothing is refreshed for a journey that is over, so staleness is no longer worth a warning.
  if (!isJourneyEditable(journey) && step.source !== 'user') return { text: 'Estimate' };

  const source = getStepSource(step, journey, today);
  const { booking, bagDropCutoff } = journey;
  const text = joinDetails(
    source.text,
    step.type === 'parking' && booking?.code,
    step.type === 'checkin' && bagDropCutoff && `closes\u00a0${formatTime(bagDropCutoff)}`,
  );
  return { ...source, text };
}
