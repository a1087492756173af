import { useNavigation } from '@react-navigation/native';

import { EmptyState, ErrorState, Shimmer, SkeletonRows } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectFlightFailure } from '../../store/trips/tripRefreshSelectors';
import { radii } from '../../theme';

/** The height of the hero card of an active journey. */
const HERO_HEIGHT = 197;

interface JourneyUnavailableProps {
  flightId: string;
  isRefreshing: boolean;
  /** Gives the shimmer the shape of Journey Setup instead of a hero card and timeline. */
  isForm?: boolean;
  onRetry: () => Promise<void>;
}

/** Shown while the flight or the terminal timings are not on the device. */
export function JourneyUnavailable({
  flightId,
  isRefreshing,
  isForm,
  onRetry,
}: JourneyUnavailableProps) {
  const navigation = useNavigation();
  const isMissing = useAppSelector(state => selectFlightFailure(state, flightId) === 'notFound');

  if (isMissing) {
    return (
      <EmptyState
        icon="airplane-search"
        title="We can’t find that flight"
        message="It isn’t on the airport’s schedule. Check it with your airline."
        action={{
          label: 'Find another flight',
          onPress: () => navigation.navigate('Tabs', { screen: 'Flights' }, { pop: true }),
        }}
      />
    );
  }
  if (!isRefreshing) {
    return <ErrorState title="We couldn’t load this flight" onRetry={() => void onRetry()} />;
  }
  if (isForm) return <SkeletonRows label="Loading journey" rowCount={5} />;
  return (
    <>
      <Shimmer height={HERO_HEIGHT} radius={radii.hero} />
      <SkeletonRows label="Loading journey" leading="time" rowCount={5} />
    </>
  );
}
