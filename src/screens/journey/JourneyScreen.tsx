import { EmptyState, Screen, ScreenHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectItinerary } from '../../store/trips/tripsSelectors';
import { useJourney, useTripsRefresh } from './journeyHooks';
import { JourneyUnavailable } from './JourneyUnavailable';
import { JourneyView } from './JourneyView';

export function JourneyScreen({ route, navigation }: RootScreenProps<'Journey'>) {
  const { flightId } = route.params;
  const itinerary = useAppSelector(state => selectItinerary(state, flightId));
  const journey = useJourney(itinerary);
  const { refresh, isRefreshing } = useTripsRefresh(flightId);

  if (journey) return <JourneyView journey={journey} onRefresh={refresh} />;

  return (
    <Screen header={<ScreenHeader title="Journey" onBack={navigation.goBack} />}>
      {itinerary ? (
        <JourneyUnavailable flightId={flightId} isRefreshing={isRefreshing} onRetry={refresh} />
      ) : (
        <EmptyState
          icon="map-marker-path"
          title="No journey for this flight"
          message="Plan one and we’ll work out when to leave."
          action={{
            label: 'Plan journey',
            onPress: () => navigation.replace('JourneySetup', { flightId }),
          }}
        />
      )}
    </Screen>
  );
}
