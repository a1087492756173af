import { StyleSheet, View } from 'react-native';

import {
  Divider,
  HeroCard,
  HeroCardHeader,
  Icon,
  Shimmer,
  Stat,
  StatRow,
  Text,
} from '../../components';
import { describeRoute, getShortTerminalName } from '../../domain/flights';
import {
  findStepByType,
  getMovementTime,
  type TimelineStep,
  type Trip,
} from '../../domain/journey';
import { isLeavePending } from '../../domain/reminders';
import { formatDuration, formatTimeWithDay } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { selectCodeshare } from '../../store/trips/tripsSelectors';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { useToday } from '../journey/journeyHooks';
import { formatDeadline } from '../journey/journeyText';
import { TripHeadline } from '../journey/TripHeadline';
import { TripStatusTag } from '../journey/TripStatusTag';
import { JourneyBar } from './JourneyBar';
import { useOpenTrip } from './useOpenTrip';

const UNKNOWN_VALUE = 'TBC';
/** The height of the card for an active journey. */
const PLACEHOLDER_HEIGHT = 226;

function formatScreeningStat({ completedAt, source, minutes }: TimelineStep): string {
  if (completedAt) return 'Done';
  return `${source === 'estimate' ? '~' : ''}${formatDuration(minutes)}`;
}

function TripStats({ flight, journey }: Trip) {
  const today = useToday();
  const isActive = journey?.state === 'active';
  const movementTime = formatTimeWithDay(getMovementTime(flight), today);
  const terminalStat = <Stat label="terminal" value={getShortTerminalName(flight)} />;

  if (flight.direction === 'arrival') {
    return (
      <StatRow>
        {isActive && (
          <Stat label={flight.status === 'landed' ? 'landed' : 'lands'} value={movementTime} />
        )}
        {terminalStat}
        {isActive ? (
          <Stat label="meet at" value={formatTimeWithDay(journey.targetTime, today)} />
        ) : (
          <Stat label="airline" value={flight.airlineName} />
        )}
      </StatRow>
    );
  }

  const screeningStep = isActive ? findStepByType(journey.timeline, 'screening') : undefined;
  return (
    <StatRow>
      {isActive && <Stat label="departs" value={movementTime} />}
      {terminalStat}
      <Stat label="gate" value={flight.gate ?? UNKNOWN_VALUE} />
      {screeningStep && <Stat label="security" value={formatScreeningStat(screeningStep)} />}
      {!isActive && <Stat label="airline" value={flight.airlineName} />}
    </StatRow>
  );
}

/** Looks like a button, but the whole card is the touch target. */
function CardAction({ label }: { label: string }) {
  const actionStyles = useActionStyles();
  return (
    <View style={actionStyles.action}>
      <Icon name="map-marker-path" size={20} color="onPrimary" />
      <Text variant="label" color="onPrimary" style={styles.shrinkable}>
        {label}
      </Text>
    </View>
  );
}

export function NextTripPlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading your flight" aria-busy>
      <Shimmer height={PLACEHOLDER_HEIGHT} radius={radii.hero} />
    </View>
  );
}

export function NextTripCard({ flight, journey }: Trip) {
  const codeshareIata = useAppSelector(state => selectCodeshare(state, flight.id));
  const openTrip = useOpenTrip();
  const isDisrupted = flight.status === 'cancelled' || flight.status === 'diverted';
  const planLabel = flight.direction === 'arrival' ? 'Plan pick-up' : 'Plan journey';

  return (
    <HeroCard onPress={() => openTrip({ flight, journey })}>
      <HeroCardHeader>
        <View style={styles.shrinkable}>
          <Text variant="label">{describeRoute(flight)}</Text>
          {codeshareIata ? (
            <Text variant="captionStrong" color="primary">
              Also sold as {codeshareIata}
            </Text>
          ) : null}
        </View>
        <TripStatusTag flight={flight} journey={journey} />
      </HeroCardHeader>
      <View>
        {' '}
        <TripHeadline flight={flight} journey={journey} />
        {journey?.deadline === 'bagDrop' && isLeavePending(journey) && (
          <Text variant="caption">{formatDeadline(journey)}</Text>
        )}
      </View>
      {journey?.state === 'active' ? <JourneyBar journey={journey} /> : <Divider isDashed />}
      {isDisrupted ? (
        <Text color="textSecondary">
          {journey ? 'Your reminders have stopped. ' : ''}Contact {flight.airlineName} for details.
        </Text>
      ) : (
        <TripStats flight={flight} journey={journey} />
      )}
      {!isDisrupted && journey?.state !== 'active' && (
        <CardAction label={journey ? 'Finish planning' : planLabel} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});

const useActionStyles = createThemedStyles(({ colors }) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
