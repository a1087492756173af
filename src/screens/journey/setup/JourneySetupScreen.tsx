import { useMemo } from 'react';

import { EmptyState, Screen, ScreenHeader } from '../../../components';
import type { ItineraryState } from '../../../domain/journey';
import type { RootScreenProps } from '../../../navigation/types';
import { selectFlightById } from '../../../store/flights/flightsSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectItinerary } from '../../../store/trips/tripsSelectors';
import { getOrCreateItinerary } from '../../../store/trips/tripsThunks';
import { useJourney, useTripsRefresh } from '../journeyHooks';
import { JourneyUnavailable } from '../JourneyUnavailable';
import { JourneySetupForm } from './JourneySetupForm';

const CLOSED_TITLES: Partial<Record<ItineraryState, string>> = {
  departed: 'This flight has already flown',
  expired: 'This flight has already flown',
  cancelled: 'This flight isn’t running as planned',
};

export function JourneySetupScreen({ route, navigation }: RootScreenProps<'JourneySetup'>) {
  const { flightId } = route.params;
  const dispatch = useAppDispatch();
  const { refresh, isRefreshing } = useTripsRefresh(flightId);

  const hasFlight = useAppSelector(state => selectFlightById(state, flightId) !== undefined);
  const savedItinerary = useAppSelector(state => selectItinerary(state, flightId));
  const newItinerary = useMemo(
    () => (hasFlight ? dispatch(getOrCreateItinerary(flightId)) : undefined),
    [dispatch, flightId, hasFlight],
  );
  const journey = useJourney(savedItinerary ?? newItinerary);

  const closedTitle = journey && CLOSED_TITLES[journey.state];
  if (journey && !closedTitle) return <JourneySetupForm key={flightId} baseJourney={journey} />;

  return (
    <Screen header={<ScreenHeader title="Plan journey" onBack={navigation.goBack} />}>
      {closedTitle ? (
        <EmptyState
          icon="airplane-off"
          title={closedTitle}
          message="Choose another flight to plan your trip to the airport."
          action={{
            label: 'Find another flight',
            onPress: () => navigation.popTo('Tabs', { screen: 'Flights' }),
          }}
        />
      ) : (
        <JourneyUnavailable
          isForm
          flightId={flightId}
          isRefreshing={isRefreshing}
          onRetry={refresh}
        />
      )}
    </Screen>
  );
}
