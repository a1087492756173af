import { useNavigation } from '@react-navigation/native';

import type { Trip } from '../../domain/journey';

/** Returns a function that opens a trip's journey, or its setup if it has no saved journey yet. */
export function useOpenTrip() {
  const navigation = useNavigation();

  return ({ flight, journey }: Trip) => {
    const params = { flightId: flight.id };
    if (journey && journey.state !== 'draft') navigation.navigate('Journey', params);
    else if (['cancelled', 'diverted'].includes(flight.status)) {
      navigation.navigate('FlightDetail', params);
    } else navigation.navigate('JourneySetup', params);
  };
}
