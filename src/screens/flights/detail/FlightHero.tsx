import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Flight } from '../../../api/generated';
import { Divider, HeroCard, Icon, Stat, StatRow, Text } from '../../../components';
import {
  getDisplayedTime,
  getTerminalName,
  getTimeLabel,
  HOME_AIRPORT,
} from '../../../domain/flights';
import {
  formatDayPrefix,
  formatTime,
  formatTimeWithDay,
  isDeviceZoneDifferent,
  joinDetails,
} from '../../../lib';
import { spacing, useTheme } from '../../../theme';
import { FlightStatusTag } from '../FlightStatusTag';

function DottedLine() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.dottedLine}>
      <Svg width="100%" height={2}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.heroAccent}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeDasharray="0.1 5"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function Route({ flight }: { flight: Flight }) {
  const otherAirport = { iata: flight.otherAirportIata, city: flight.otherAirportCity };
  const [origin, destination] =
    flight.direction === 'departure' ? [HOME_AIRPORT, otherAirport] : [otherAirport, HOME_AIRPORT];
  return (
    <View accessible role="group" aria-label={`${origin.city} to ${destination.city}`}>
      <View style={styles.row}>
        <Text variant="title">{origin.iata}</Text>
        <DottedLine />
        <View style={styles.aircraft}>
          <Icon name="airplane" size={24} color="primary" />
        </View>
        <DottedLine />
        <Text variant="title">{destination.iata}</Text>
      </View>
      <View style={styles.cities}>
        <Text variant="caption" style={styles.city}>
          {origin.city}
        </Text>
        <Text variant="caption" align="right" style={styles.city}>
          {destination.city}
        </Text>
      </View>
    </View>
  );
}

export function FlightHero({ flight }: { flight: Flight }) {
  const { scheduled, estimated, actual, gate, baggageBelt } = flight;
  const { time } = getDisplayedTime(flight);
  const timeLabel = getTimeLabel(flight);
  const isCancelled = flight.status === 'cancelled';

  return (
    <HeroCard>
      <Route flight={flight} />
      <Divider isDashed />
      <View style={styles.time}>
        <Stat
          variant="displayCompact"
          color={isCancelled ? 'textSecondary' : undefined}
          label={joinDetails(
            timeLabel,
            formatDayPrefix(time, scheduled),
            isDeviceZoneDifferent(time) && 'Auckland time',
          )}
          value={formatTime(time)}
        />
        <View style={styles.status}>
          <FlightStatusTag flight={flight} isDetailed />
        </View>
      </View>
      <StatRow>
        {timeLabel !== 'scheduled' && <Stat label="scheduled" value={formatTime(scheduled)} />}
        {actual !== null && estimated !== null && estimated !== actual && (
          <Stat label="estimated" value={formatTimeWithDay(estimated, scheduled)} />
        )}
        <Stat label="terminal" value={getTerminalName(flight)} />
        {!isCancelled && <Stat label="gate" value={gate ?? 'Not set'} />}
        {flight.direction === 'arrival' && baggageBelt !== null && (
          <Stat label="belt" value={baggageBelt} />
        )}
      </StatRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dottedLine: { flex: 1, height: 2 },
  aircraft: { transform: [{ rotate: '45deg' }] },
  cities: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  city: { flexShrink: 1 },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  status: { maxWidth: '100%', paddingBottom: spacing.md },
});
