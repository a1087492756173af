import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '../../../api/generated';
import { Divider, HeroCard, Icon, Stat, StatRow, Tag, Text } from '../../../components';
import { getBookingPhase } from '../../../domain/parking';
import {
  formatCountdown,
  formatDateTime,
  formatRelativeDate,
  formatTime,
  joinDetails,
} from '../../../lib';
import { spacing } from '../../../theme';
import { PHASE_TAGS } from '../bookingDisplay';

export function NextBookingCard({ booking, now }: { booking: Booking; now: Date }) {
  const navigation = useNavigation();
  const phase = getBookingPhase(booking, now);
  const isParked = phase === 'parked';
  const nextTime = isParked ? booking.exitAt : booking.entryAt;
  const timeLabel = joinDetails(isParked ? 'exit by' : 'entry', formatRelativeDate(nextTime, now));

  return (
    <HeroCard onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <View style={styles.row}>
        <Text variant="label">{booking.productName}</Text>
        <Tag {...PHASE_TAGS[phase]} />
      </View>
      <View>
        <Text variant="metadata">{timeLabel}</Text>
        <View style={[styles.row, styles.timeRow]}>
          <Text variant="display">{formatTime(nextTime)}</Text>
          <Text variant="label" color="primary">
            {formatCountdown(nextTime, now)}
          </Text>
        </View>
      </View>
      <StatRow>
        <Stat
          label={isParked ? 'entry' : 'exit'}
          value={formatDateTime(isParked ? booking.entryAt : booking.exitAt)}
        />
        <Stat label="plate" value={booking.plate ?? 'Not added'} />
      </StatRow>
      <Divider isDashed />
      <View style={styles.codeRow}>
        <Icon name="qrcode" size={22} color="primary" />
        <Text variant="code" style={styles.code}>
          {booking.code}
        </Text>
        <Text variant="labelSmall" color="primary">
          Show code
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  timeRow: { alignItems: 'baseline' },
  codeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  code: { flexGrow: 1 },
});
