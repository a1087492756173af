import { StyleSheet, View } from 'react-native';

import { HeroCard, Text } from '../../components';
import type { Journey } from '../../domain/journey';
import { formatTime } from '../../lib';
import { spacing } from '../../theme';
import { ReminderToggle } from '../notifications/ReminderToggle';
import { formatDeadline, formatGate } from './journeyText';
import { TripHeadline } from './TripHeadline';
import { TripStatusTag } from './TripStatusTag';

function getProgressSummary({
  progress,
  kind,
  flight,
  targetTime,
  bagDropCutoff,
}: Journey): string {
  if (progress?.deadline === 'bagDrop' && bagDropCutoff) {
    return `Bag drop closes at ${formatTime(bagDropCutoff)}`;
  }
  if (kind === 'pickup') return `They should be out at about ${formatTime(targetTime)}`;
  return progress?.currentStep
    ? `Be at ${formatGate(flight)} by ${formatTime(targetTime)}`
    : `Listen for boarding at ${formatGate(flight)}. Have a good flight.`;
}

function getSummary(journey: Journey): string {
  const isPickup = journey.kind === 'pickup';
  switch (journey.state) {
    case 'draft':
      return 'This is a draft, so there are no reminders yet. Finish planning to save it.';
    case 'active':
      if (journey.progress) return getProgressSummary(journey);
      return journey.hasTravelTime ? formatDeadline(journey) : 'Add your travel time below.';
    case 'departed':
      return isPickup ? 'This pick-up is over.' : 'This flight has left Auckland. Haere rā.';
    case 'cancelled':
      return journey.flight.status === 'diverted'
        ? 'It’s landing somewhere else, so your reminders have stopped. The airline will have details.'
        : `Your reminders have stopped. Contact ${journey.flight.airlineName} about another flight.`;
    case 'expired':
      return 'Journeys close 24 hours after the flight.';
  }
}

export function JourneyHero({ journey }: { journey: Journey }) {
  const { flight } = journey;
  return (
    <HeroCard style={styles.card}>
      <View style={styles.headline}>
        <TripHeadline
          flight={flight}
          journey={journey}
          tag={<TripStatusTag flight={flight} journey={journey} />}
        />
        <Text variant="caption">{getSummary(journey)}</Text>
      </View>
      <ReminderToggle flightId={flight.id} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xxs, paddingVertical: spacing.lg },
  headline: { gap: spacing.xxs },
});
