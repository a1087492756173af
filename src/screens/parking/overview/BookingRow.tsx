import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../../api/generated';
import { ListRow, Tag } from '../../../components';
import { getBookingPhase, isBookingCurrent } from '../../../domain/parking';
import { formatDateWithYear, formatDayAndMonth, formatMoney, getWallTime } from '../../../lib';
import { PHASE_TAGS, PRODUCT_ICONS } from '../bookingDisplay';

export function BookingRow({ booking, now }: { booking: Booking; now: Date }) {
  const navigation = useNavigation();
  const { entryAt, exitAt } = booking;
  const isThisYear = getWallTime(exitAt).year === getWallTime(now).year;
  const exitDate = isThisYear ? formatDayAndMonth(exitAt) : formatDateWithYear(exitAt);

  return (
    <ListRow
      icon={PRODUCT_ICONS[booking.productKind]}
      iconTone={isBookingCurrent(booking, now) ? 'primary' : 'neutral'}
      title={booking.productName}
      subtitle={`${formatDayAndMonth(entryAt)} to ${exitDate} · ${formatMoney(booking.totalCents)}`}
      trailing={<Tag {...PHASE_TAGS[getBookingPhase(booking, now)]} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}
