import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ListCardItem,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SkeletonRows,
  useBottomClearance,
  useRefreshControl,
} from '../../components';
import { groupBookings } from '../../domain/parking';
import { useNow } from '../../hooks/useNow';
import { formatCount } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { selectBookings, selectBookingsFetchedAt } from '../../store/parking/parkingSelectors';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';
import { spacing } from '../../theme';
import { BookingRow } from './overview/BookingRow';
import { UpcomingParking } from './overview/UpcomingParking';
import { BookingAlert, StaleBookingsBanner } from './ParkingBanners';
import { useBookingsRefresh } from './useBookingsRefresh';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function ParkingScreen() {
  const now = useNow();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const bookings = useAppSelector(selectBookings);
  const hasFetched = useAppSelector(selectBookingsFetchedAt) !== null;
  const { status, refresh } = useBookingsRefresh();
  const refreshControl = useRefreshControl(refresh);
  const paddingBottom = useBottomClearance();
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');

  const { current, past } = groupBookings(bookings, now);
  const isShowingPast = period === 'past' && past.length > 0;
  const isFirstLoad = isSignedIn && !hasFetched && status === 'loading';
  let subtitle = 'car parks, valet and grooming';
  if (current.length > 0) subtitle = formatCount(current.length, 'upcoming booking');
  else if (hasFetched) subtitle = 'no upcoming bookings';

  const listHeader = (
    <View style={styles.header}>
      <StaleBookingsBanner
        hasFailed={isSignedIn && status === 'failed'}
        onRetry={() => void refresh()}
      />
      {past.length > 0 && (
        <SegmentedControl
          label="My bookings"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      )}
      {bookings
        .filter(({ state }) => state === 'pending' || state === 'confirmed')
        .map(booking => (
          <BookingAlert key={booking.id} booking={booking} />
        ))}
      {isFirstLoad && <SkeletonRows label="Loading your bookings" rowCount={1} />}
      {!isShowingPast && <UpcomingParking bookings={current} now={now} />}
    </View>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Parking" subtitle={subtitle} />}>
      <FlashList
        data={isShowingPast ? past : []}
        keyExtractor={booking => booking.id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === past.length - 1}>
            <BookingRow booking={item} now={now} />
          </ListCardItem>
        )}
        ListHeaderComponent={listHeader}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
