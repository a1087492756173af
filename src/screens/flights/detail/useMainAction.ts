import { useNavigation } from '@react-navigation/native';

import type { Flight } from '../../../api/generated';
import type { ButtonProps } from '../../../components';
import { canPlanJourney } from '../../../domain/flights';
import { useNow } from '../../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { selectItinerary } from '../../../store/trips/tripsSelectors';

/** Returns the pinned action of Flight Detail, or `null` when nothing is left to plan. */
export function useMainAction(flight: Flight): ButtonProps | null {
  const navigation = useNavigation();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const hasItinerary = useAppSelector(state => selectItinerary(state, flight.id) !== undefined);
  const planName = flight.direction === 'departure' ? 'journey' : 'pick-up';

  if (flight.status === 'cancelled') {
    return {
      icon: 'magnify',
      label: 'Find another flight',
      onPress: () => navigation.navigate('Tabs', { screen: 'Flights' }, { pop: true }),
    };
  }
  if (hasItinerary) {
    return {
      icon: 'map-marker-path',
      label: `View ${planName}`,
      onPress: () => navigation.navigate('Journey', { flightId: flight.id }, { pop: true }),
    };
  }
  if (canPlanJourney(flight, now)) {
    return {
      icon: 'map-marker-path',
      label: `Plan ${planName}`,
      onPress: () => navigation.navigate('JourneySetup', { flightId: flight.id }),
    };
  }
  return null;
}
