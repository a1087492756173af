import { useState } from 'react';

import { Button, EmptyState, Screen, ScreenHeader } from '../../components';
import { CATEGORY_LABELS } from '../../domain/outlets';
import { useNow } from '../../hooks/useNow';
import { joinDetails, MILLISECONDS_PER_MINUTE } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectHasLoadedOutlets, selectOutletById } from '../../store/outlets/outletsSelectors';
import { Shopfront } from './artwork/Shopfront';
import { OutletLocation } from './detail/OutletLocation';
import { OutletOffers } from './detail/OutletOffers';
import { OutletSummary } from './detail/OutletSummary';
import { WeeklyHours } from './detail/WeeklyHours';
import { OutletsLoadState } from './OutletsLoadState';
import { RESTRICTION_MESSAGES } from './outletText';
import { AddTimeSheet } from './visit/AddTimeSheet';

export function OutletDetailScreen({ route, navigation }: RootScreenProps<'OutletDetail'>) {
  const { outletId, flightId } = route.params;
  const outlet = useAppSelector(state => selectOutletById(state, outletId));
  const hasLoaded = useAppSelector(selectHasLoadedOutlets);
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goBack = () => navigation.goBack();

  if (!outlet) {
    return (
      <Screen header={<ScreenHeader title="Outlet" onBack={goBack} />}>
        {hasLoaded ? (
          <EmptyState
            icon="storefront-outline"
            title="No longer listed"
            message="The airport has removed this outlet. Any time you planned for it stays in your journey."
            action={{
              label: 'Explore other outlets',
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
          />
        ) : (
          <OutletsLoadState />
        )}
      </Screen>
    );
  }

  const subtitle = joinDetails(outlet.specialty, CATEGORY_LABELS[outlet.category]);
  return (
    <Screen
      header={<ScreenHeader title={outlet.name} subtitle={subtitle} onBack={goBack} />}
      footer={
        <Button
          icon="plus"
          label="Add time to itinerary"
          disabledReason={
            outlet.isTemporarilyClosed ? RESTRICTION_MESSAGES.temporarilyClosed : null
          }
          onPress={() => setIsSheetOpen(true)}
        />
      }>
      <Shopfront outlet={outlet} />
      <OutletSummary outlet={outlet} now={now} />
      <OutletOffers outletId={outlet.id} />
      <OutletLocation outlet={outlet} />
      <WeeklyHours hours={outlet.hours} now={now} />
      <AddTimeSheet
        outlet={outlet}
        preferredFlightId={flightId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onFindFlight={() => navigation.popTo('Tabs', { screen: 'Flights' })}
      />
    </Screen>
  );
}
