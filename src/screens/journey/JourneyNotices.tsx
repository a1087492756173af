import { Banner } from '../../components';
import { getDelayMinutes, getDisruptionAdvice } from '../../domain/flights';
import {
  getMovementTime,
  isOvernightTransit,
  shortenShoppingDining,
  type Journey,
  type JourneyProgress,
} from '../../domain/journey';
import { formatDuration, formatTimeWithDay } from '../../lib';
import { useAppDispatch } from '../../store/hooks';
import { saveItinerary } from '../../store/trips/tripsThunks';

const BEHIND_MESSAGES: Record<JourneyProgress['deadline'], string> = {
  gate: 'Your plan no longer fits. Go straight to the gate and tell airline staff.',
  bagDrop:
    'Your plan no longer fits: bag drop may close before you reach it. Contact your airline now.',
  arrivalsHall: 'They may reach the arrivals hall before you. Let them know you’re on your way.',
};

function ProgressNotice({ journey, progress }: { journey: Journey; progress: JourneyProgress }) {
  const dispatch = useAppDispatch();

  if (progress.status === 'behind') {
    return (
      <Banner
        tone={journey.kind === 'pickup' ? 'warning' : 'error'}
        icon="run-fast"
        title={`You’re ${formatDuration(progress.behindMinutes)} behind`}
        message={`${BEHIND_MESSAGES[progress.deadline]} Already further on? Mark your steps as done.`}
      />
    );
  }
  if (!progress.shortening) return null;

  const { toMinutes } = progress.shortening;
  return (
    <Banner
      icon="timer-sand"
      title="Time is running short"
      message={
        toMinutes > 0
          ? `Shorten shopping and dining to ${formatDuration(toMinutes)} and you’ll make it.`
          : 'Skip shopping and dining and you’ll make it.'
      }
      action={{
        label: toMinutes > 0 ? 'Shorten' : 'Skip',
        onPress: () => dispatch(saveItinerary(shortenShoppingDining(journey))),
      }}
    />
  );
}

/** What needs the traveller's attention on an active journey, most urgent first. */
export function JourneyNotices({ journey }: { journey: Journey }) {
  const { flight, progress, bagDropCutoff } = journey;
  if (journey.state !== 'active') return null;

  const isDelayed = getDelayMinutes(flight) > 0;
  const disruptionAdvice = getDisruptionAdvice(flight);
  return (
    <>
      {progress && <ProgressNotice journey={journey} progress={progress} />}
      {disruptionAdvice && <Banner tone="info" message={disruptionAdvice} />}
      {!progress && isDelayed && journey.deadline === 'bagDrop' && bagDropCutoff && (
        <Banner
          tone="info"
          icon="bag-suitcase-outline"
          message={`Your flight is running late, but bag drop still closes at ${formatTimeWithDay(bagDropCutoff, getMovementTime(flight))}.`}
        />
      )}
      {!progress && isOvernightTransit(journey) && (
        <Banner
          icon="bus-alert"
          message="Few buses and trains run at this hour. Check the timetable, or plan a ride instead."
        />
      )}
    </>
  );
}
