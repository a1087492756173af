import { addMinutes } from 'date-fns/addMinutes';

import type { IconName } from '../../components';
import { getTerminalName } from '../../domain/flights';
import { getGateLeadMinutes, type Journey, type TimelineStep } from '../../domain/journey';
import { formatDuration, formatTime, joinDetails } from '../../lib';
import type { ColorName, Tone } from '../../theme';
import {
  formatGate,
  getStepAppearance,
  getStepDetail,
  isApproximateStart,
  splitAddressLabel,
} from './journeyText';

export const START_ROW_ID = 'start';
export const BUFFER_ROW_ID = 'buffer';

export interface TimelineRowModel {
  /** A step's id, or the id of a row that is not a step. */
  id: string;
  /** Null while the time is unknown. */
  time: Date | null;
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  subtitleColor?: ColorName;
  duration?: string;
  isEditable: boolean;
}

/** A draft's times are withheld: its bag question can be unanswered, which makes them too late. */
function hasPlannedTimes(journey: Journey): boolean {
  return journey.hasTravelTime && journey.itinerary.state !== 'draft';
}

function buildStartRow(journey: Journey): TimelineRowModel {
  const { itinerary, progress } = journey;
  const isPosition = itinerary.startPrecision === 'position';
  const isApproximate = isApproximateStart(itinerary);
  const startName = isPosition
    ? 'Where you were when you planned'
    : splitAddressLabel(itinerary.startLabel).title;

  return {
    id: START_ROW_ID,
    time: hasPlannedTimes(journey) ? (journey.timeline[0]?.startTime ?? null) : null,
    icon: progress ? 'check' : 'home-variant',
    tone: 'solid',
    title: `${progress ? 'Left' : 'Leave'}${isPosition ? '' : ' home'}`,
    subtitle: joinDetails(startName, isApproximate && 'approximate') || 'Start point needed',
    subtitleColor: isApproximate || !startName ? 'warning' : undefined,
    isEditable: true,
  };
}

function buildStepRow(step: TimelineStep, journey: Journey, today: Date): TimelineRowModel {
  const { title, icon } = getStepAppearance(step, journey);
  const detail = getStepDetail(step, journey, today);
  const isDone = journey.progress !== null && step.completedAt !== null;
  const isCurrent = journey.progress?.currentStep?.id === step.id;
  const isUnknown = step.basis === 'unknown';

  return {
    id: step.id,
    time: hasPlannedTimes(journey) ? step.startTime : null,
    icon: isDone ? 'check' : icon,
    tone: isDone ? 'solid' : isCurrent ? 'inverse' : undefined,
    title,
    subtitle: joinDetails(isCurrent && 'Now', detail.text),
    subtitleColor: detail.color,
    duration: isUnknown ? undefined : formatDuration(step.minutes),
    isEditable: true,
  };
}

/** Once the user has left, the buffer is reported as minutes to spare instead. */
function buildBufferRows(journey: Journey): TimelineRowModel[] {
  const { finishTime, bufferMinutes, slackMinutes } = journey;
  if (journey.progress) return [];

  const bufferRow: TimelineRowModel = {
    id: BUFFER_ROW_ID,
    time: hasPlannedTimes(journey) ? finishTime : null,
    icon: 'timer-sand',
    title: 'Buffer',
    subtitle: 'For the unexpected',
    duration: formatDuration(bufferMinutes),
    isEditable: true,
  };
  const slackRow: TimelineRowModel = {
    id: 'slack',
    time: addMinutes(finishTime, bufferMinutes),
    icon: 'coffee-outline',
    title: 'Free time',
    subtitle: 'After an early bag drop',
    duration: formatDuration(slackMinutes),
    isEditable: false,
  };
  return slackMinutes > 0 && hasPlannedTimes(journey) ? [bufferRow, slackRow] : [bufferRow];
}

function buildTargetRow({ kind, flight, targetTime }: Journey): TimelineRowModel {
  const row = { id: 'target', time: targetTime, tone: 'solid', isEditable: false } as const;
  return kind === 'pickup'
    ? {
        ...row,
        icon: 'human-greeting-variant',
        title: 'Meet them',
        subtitle: `${getTerminalName(flight)} arrivals hall`,
      }
    : {
        ...row,
        icon: 'airplane-takeoff',
        title: `Be at ${formatGate(flight)}`,
        subtitle: `${getGateLeadMinutes(flight)} min before departure`,
      };
}

/** Explains a target that is earlier than the end of the steps above it. */
function flagOverrun(
  row: TimelineRowModel,
  { progress, finishTime, targetTime }: Journey,
): TimelineRowModel {
  if (!progress?.currentStep || finishTime <= targetTime) return row;
  return {
    ...row,
    subtitle: `These steps end at ${formatTime(finishTime)}`,
    subtitleColor: 'warning',
  };
}

export function buildTravellerRows(journey: Journey, today: Date): TimelineRowModel[] {
  return [
    buildStartRow(journey),
    ...journey.timeline.map(step => buildStepRow(step, journey, today)),
    ...buildBufferRows(journey),
    flagOverrun(buildTargetRow(journey), journey),
  ];
}

/** Returns the rows for a pick-up's passenger, or none for a departure. */
export function buildPassengerRows(journey: Journey, today: Date): TimelineRowModel[] {
  const { flight, arrivalStep } = journey;
  if (!arrivalStep) return [];

  const landingRow: TimelineRowModel = {
    id: 'landing',
    time: arrivalStep.startTime,
    icon: 'airplane-landing',
    tone: 'solid',
    title: `${flight.flightIata} ${flight.status === 'landed' ? 'landed' : 'lands'}`,
    subtitle: joinDetails(
      `From ${flight.otherAirportCity}`,
      flight.baggageBelt && `belt ${flight.baggageBelt}`,
    ),
    isEditable: false,
  };
  return [
    landingRow,
    { ...buildStepRow(arrivalStep, journey, today), time: arrivalStep.startTime },
  ];
}
