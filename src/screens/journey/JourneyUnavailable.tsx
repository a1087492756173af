import { ErrorState, Shimmer, SkeletonRows } from '../../components';
import { radii } from '../../theme';

const HERO_HEIGHT = 150;

interface JourneyUnavailableProps {
  isRefreshing: boolean;
  /** Gives the shimmer the shape of Journey Setup instead of a hero card and timeline. */
  isForm?: boolean;
  onRetry: () => Promise<void>;
}

/** Shown while the flight or the terminal timings are not on the device. */
export function JourneyUnavailable({ isRefreshing, isForm, onRetry }: JourneyUnavailableProps) {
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
