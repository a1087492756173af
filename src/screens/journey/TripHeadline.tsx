import type { ReactNode } from 'react';

import {
  getMovementTime,
  type Journey,
  type JourneyProgress,
  type Trip,
} from '../../domain/journey';
import { formatDate, formatDayPrefix, formatDuration, formatTime } from '../../lib';
import { Countdown } from './Countdown';
import { HeroFigure } from './HeroFigure';
import { useToday } from './journeyHooks';
import { getLeaveByLabel, getStepAppearance } from './journeyText';

interface ProgressFigureProps {
  journey: Journey;
  progress: JourneyProgress;
  tag?: ReactNode;
}

function getMarginFigure({ status, shortening, behindMinutes, spareMinutes }: JourneyProgress) {
  if (status === 'behind') {
    return { value: formatDuration(behindMinutes), suffix: 'behind', color: 'error' } as const;
  }
  if (shortening) {
    return {
      value: formatDuration(shortening.byMinutes),
      suffix: 'short',
      color: 'warning',
    } as const;
  }
  return { value: formatDuration(spareMinutes), suffix: 'to spare' };
}

function ProgressFigure({ journey, progress, tag }: ProgressFigureProps) {
  if (!progress.currentStep) {
    // No gate number here: the gate can change after the user has marked their arrival.
    const value = journey.kind === 'pickup' ? 'You’re at arrivals' : 'You’re at the gate';
    return <HeroFigure isWords label="all steps done" value={value} tag={tag} />;
  }

  const label = `now: ${getStepAppearance(progress.currentStep, journey).title}`;
  return <HeroFigure label={label} tag={tag} {...getMarginFigure(progress)} />;
}

/** The figure that matters now: leave-by, progress, the flight's time, or why there is none. */
export function TripHeadline({ flight, journey, tag }: Trip & { tag?: ReactNode }) {
  const today = useToday();
  const movementTime = getMovementTime(flight);
  const isArrival = flight.direction === 'arrival';
  const getTimeProps = (time: Date) => ({
    value: formatTime(time),
    prefix: formatDayPrefix(time, today),
    tag,
  });

  if (journey?.state === 'expired') {
    return <HeroFigure isWords label={formatDate(movementTime)} value="This trip has ended" />;
  }
  if (flight.status === 'cancelled' || (isArrival && flight.status === 'diverted')) {
    const label = `was due ${formatDate(flight.scheduled)}, ${formatTime(flight.scheduled)}`;
    const value = flight.status === 'cancelled' ? 'Flight cancelled' : 'Flight diverted';
    return <HeroFigure isWords label={label} value={value} color="error" />;
  }
  if (journey?.state === 'departed') {
    return <HeroFigure label={isArrival ? 'landed' : 'departed'} {...getTimeProps(movementTime)} />;
  }
  if (journey?.progress) {
    return <ProgressFigure journey={journey} progress={journey.progress} tag={tag} />;
  }
  if (journey?.state === 'active' && journey.hasTravelTime) {
    return (
      <HeroFigure
        label={getLeaveByLabel(journey.itinerary)}
        note={<Countdown isLeaveBy target={journey.leaveBy} />}
        {...getTimeProps(journey.leaveBy)}
      />
    );
  }
  const arrivalLabel = flight.status === 'landed' ? 'landed' : 'lands';
  return (
    <HeroFigure
      label={isArrival ? arrivalLabel : 'departs'}
      note={<Countdown target={movementTime} />}
      {...getTimeProps(movementTime)}
    />
  );
}
