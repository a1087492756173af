import { Banner } from '../../components';
import { parseFlightId } from '../../domain/journey';
import { formatDate } from '../../lib';
import { useAppDispatch } from '../../store/hooks';
import { unfollowFlight } from '../../store/trips/tripsThunks';

/** Reports a follow whose flight is neither on the device nor on the server. */
export function MissingFlightBanner({ flightId }: { flightId: string }) {
  const dispatch = useAppDispatch();
  const parsedId = parseFlightId(flightId);
  if (!parsedId) return null;

  return (
    <Banner
      icon="airplane-search"
      message={`We can’t find ${parsedId.flightIata} on ${formatDate(parsedId.date)}. Check it with your airline.`}
      action={{ label: 'Remove', onPress: () => dispatch(unfollowFlight(flightId)) }}
    />
  );
}
