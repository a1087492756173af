import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '../../api/generated';
import { Icon, Tag, Text, Touchable } from '../../components';
import {
  describeFlight,
  describeLocation,
  getDisplayedTime,
  getFlightStatusDisplay,
} from '../../domain/flights';
import { useNow } from '../../hooks/useNow';
import { formatDayPrefix, formatTime, MILLISECONDS_PER_HOUR, type Instant } from '../../lib';
import { spacing, useIsCompactLayout, useIsLargeTextLayout } from '../../theme';

interface FlightRowProps {
  flight: Flight;
  /** A time on another Auckland date than this one shows its day. */
  referenceTime: Instant;
  onPress: (flightId: string, matchedCodeshare?: string) => void;
  /** Prefixes the city with "To" or "From", for a list that mixes directions. */
  hasDirection?: boolean;
  isFollowed?: boolean;
  /** The codeshare number that a search matched. */
  matchedCodeshare?: string;
}

interface FlightTimesProps extends Pick<FlightRowProps, 'flight' | 'referenceTime'> {
  isInline: boolean;
}

function FlightTimes({ flight, referenceTime, isInline }: FlightTimesProps) {
  const { time, isChanged, isLate } = getDisplayedTime(flight);
  const day = formatDayPrefix(time, referenceTime);
  const color = isLate ? 'warning' : undefined;
  return (
    <View style={isInline && styles.inlineTimes}>
      {isChanged && (
        <Text variant="metadata" style={styles.supersededTime}>
          {formatTime(flight.scheduled)}
        </Text>
      )}
      <Text variant="time" color={color}>
        {formatTime(time)}
      </Text>
      {day !== null && (
        <Text variant="metadata" color={color}>
          {day}
        </Text>
      )}
    </View>
  );
}

export const FlightRow = memo(function FlightRow({
  flight,
  referenceTime,
  onPress,
  hasDirection = false,
  isFollowed = false,
  matchedCodeshare,
}: FlightRowProps) {
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const now = useNow(MILLISECONDS_PER_HOUR);
  const { label, tone } = getFlightStatusDisplay(flight, now);
  const directionPrefix = flight.direction === 'departure' ? 'To ' : 'From ';
  const codeshareNote = matchedCodeshare && `Also sold as ${matchedCodeshare}`;
  const accessibleName = [
    describeFlight(flight, referenceTime, now),
    codeshareNote,
    isFollowed && 'following',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibleName}
      onPress={() => onPress(flight.id, matchedCodeshare)}
      style={[styles.row, isLargeText && styles.stackedRow]}>
      <FlightTimes flight={flight} referenceTime={referenceTime} isInline={isLargeText} />
      <View style={[isCompact ? styles.compactBody : styles.body, !isLargeText && styles.fill]}>
        <View style={!isCompact && styles.fill}>
          <Text variant="label" numberOfLines={2}>
            {hasDirection && directionPrefix}
            {flight.otherAirportCity}
            {isFollowed && (
              <>
                {'\u00a0'}
                <Icon name="star" size={15} color="primary" />
              </>
            )}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            <Text variant="timeSmall">{flight.flightIata}</Text> {flight.airlineName}
          </Text>
          {codeshareNote ? (
            <Text variant="captionStrong" color="primary">
              {codeshareNote}
            </Text>
          ) : null}
        </View>
        <View style={isCompact ? styles.compactStatus : styles.status}>
          <Tag label={label} tone={tone} />
          <Text variant="metadata" style={styles.location}>
            {describeLocation(flight)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xxs },
  inlineTimes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  supersededTime: { textDecorationLine: 'line-through' },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  compactBody: { gap: spacing.xs },
  fill: { flex: 1 },
  status: { alignItems: 'flex-end', gap: spacing.xxs },
  compactStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  location: { letterSpacing: -0.3 },
});
