import { useCallback } from 'react';

import { isApiError } from '../../api/apiError';
import { api } from '../../api/generated';
import {
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Shimmer,
  SkeletonRows,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { selectFlightById } from '../../store/flights/flightsSelectors';
import { refreshFlight } from '../../store/flights/flightsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii } from '../../theme';
import { FlightDetail } from './detail/FlightDetail';
import { selectSettledError, useFailureMessage } from './useFailureMessage';
import { useFlightRefresh } from './useFlightRefresh';

const HERO_PLACEHOLDER_HEIGHT = 232;

/** A link can hold an id that is malformed (400) or no longer stored (404). */
function isUnknownFlightError(error: unknown): boolean {
  return isApiError(error) && (error.status === 400 || error.status === 404);
}

export function FlightDetailScreen({ navigation, route }: RootScreenProps<'FlightDetail'>) {
  const { flightId } = route.params;
  const dispatch = useAppDispatch();
  const flight = useAppSelector(state => selectFlightById(state, flightId));
  const { error } = api.endpoints.getFlight.useQueryState(
    { id: flightId },
    { selectFromResult: selectSettledError },
  );
  const failureMessage = useFailureMessage(error);
  const { refresh, isUpdating } = useFlightRefresh(
    useCallback(() => dispatch(refreshFlight(flightId)), [dispatch, flightId]),
  );
  const goBack = () => navigation.goBack();

  if (flight) {
    return (
      <FlightDetail
        flight={flight}
        hasFailed={failureMessage !== null}
        isUpdating={isUpdating}
        onBack={goBack}
        onRefresh={refresh}
      />
    );
  }

  function renderPlaceholder() {
    if (isUnknownFlightError(error)) {
      return (
        <EmptyState
          icon="airplane-search"
          title="We can’t find that flight"
          message="It may have flown a while ago, or the link may be incomplete."
          action={{
            label: 'Search flights',
            icon: 'magnify',
            onPress: () => navigation.popTo('Tabs', { screen: 'Flights' }),
          }}
        />
      );
    }
    if (failureMessage !== null) {
      return (
        <ErrorState
          title="We couldn’t load this flight"
          message={failureMessage}
          onRetry={() => void refresh()}
        />
      );
    }
    return (
      <>
        <Shimmer height={HERO_PLACEHOLDER_HEIGHT} radius={radii.hero} />
        <SkeletonRows label="Loading flight" rowCount={3} />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Flight" onBack={goBack} />}>{renderPlaceholder()}</Screen>
  );
}
