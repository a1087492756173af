import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  ListCardItem,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useBottomClearance,
  useRefreshControl,
} from '../../components';
import { groupBookings } from '../../domain/parking';
import { useNow } from '../../hooks/useNow';
import { formatCount, isDeviceZoneDifferent, joinDetails } from '../../lib';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectBookings, selectBookingsFetchedAt } from '../../store/parking/parkingSelectors';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';
import { spacing } from '../../theme';
import { BookingRow } from './overview/BookingRow';
import { UpcomingParking } from './overview/UpcomingParking';
import { BookingAlert, StaleBookingsBanner } from './ParkingBanners';
import { useBookingsRefresh } from './useBookingsRefresh';
import { useParkingCatalogue } from './useParkingCatalogue';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function ParkingScreen() {
  const now = useNow();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const bookings = useAppSelector(selectBookings);
  const hasFetched = useAppSelector(state => selectBookingsFetchedAt(state) !== null);
  const { status, refresh } = useBookingsRefresh();
  const prices = useParkingCatalogue();
  const refreshControl = useRefreshControl(isSignedIn ? refresh : prices.refresh);
  const paddingBottom = useBottomClearance();
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');

  const { current, past } = groupBookings(bookings, now);
  const isShowingPast = period === 'past' && past.length > 0;
  const isLoadingBookings = isSignedIn && !hasFetched && status !== 'failed';
  let summary = 'car parks, valet and grooming';
  if (current.length > 0) summary = formatCount(current.length, 'upcoming booking');
  else if (hasFetched) summary = 'no upcoming bookings';
  const subtitle = joinDetails(
    summary,
    bookings.length > 0 && isDeviceZoneDifferent(now) && 'Auckland time',
  );

  const listHeader = (
    <View style={styles.header}>
      {isSignedIn && <StaleBookingsBanner hasFailed={status === 'failed'} onRetry={refresh} />}
      {!isSignedIn && !isOnline && prices.catalogue && (
        <Banner icon="cloud-off-outline" message="You’re offline, so prices may have changed." />
      )}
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
      {!isShowingPast && (
        <UpcomingParking
          bookings={current}
          isLoadingBookings={isLoadingBookings}
          prices={prices}
          now={now}
        />
      )}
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
