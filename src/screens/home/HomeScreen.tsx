import { useNavigation } from '@react-navigation/native';

import { ErrorState, IconButton, Screen, ScreenHeader } from '../../components';
import { findNextTrip } from '../../domain/journey';
import { useClockSelector } from '../../hooks/useClockSelector';
import { formatDate, isDeviceZoneDifferent, joinDetails } from '../../lib';
import { selectFlightById, selectOldestFeedUpdatedAt } from '../../store/flights/flightsSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';
import { selectTrips } from '../../store/trips/journeySelectors';
import { selectFlightFailure } from '../../store/trips/tripRefreshSelectors';
import { selectFollows } from '../../store/trips/tripsSelectors';
import type { RootState } from '../../store/types';
import { DayOfAssistant } from '../explore/DayOfAssistant';
import { useToday, useTripsRefresh } from '../journey/journeyHooks';
import { StaleTripBanner, UpdatingTag } from '../journey/TripFreshness';
import { FollowedFlights } from './FollowedFlights';
import { MissingFlightBanner } from './MissingFlightBanner';
import { NextTripCard, NextTripPlaceholder } from './NextTripCard';
import { ScreeningWaits } from './ScreeningWaits';
import { Shortcuts } from './Shortcuts';
import { WelcomeCard } from './WelcomeCard';

function selectHomeTrips(state: RootState, now: Date) {
  const trips = selectTrips(state, now);
  const nextTrip = findNextTrip(trips, now);
  const departures = trips.filter(({ flight }) => flight.direction === 'departure');
  const uncachedIds = Object.keys(selectFollows(state)).filter(id => !selectFlightById(state, id));
  return {
    nextTrip,
    // A pick-up on the main card must not hide the assistant of a later departure.
    assistantTrips: [...new Set([nextTrip, findNextTrip(departures, now)])].filter(
      trip => trip !== undefined,
    ),
    otherTrips: trips.filter(trip => trip !== nextTrip),
    hasLoadingFlight: uncachedIds.some(id => !selectFlightFailure(state, id)),
    hasFailedFlight: uncachedIds.some(id => selectFlightFailure(state, id) === 'failed'),
    missingFlightIds: uncachedIds.filter(id => selectFlightFailure(state, id) === 'notFound'),
  };
}

export function HomeScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const firstName = useAppSelector(selectCurrentUser)?.name.trim().split(/\s+/)[0];
  const {
    nextTrip,
    assistantTrips,
    otherTrips,
    hasLoadingFlight,
    hasFailedFlight,
    missingFlightIds,
  } = useClockSelector(selectHomeTrips);
  const feedUpdatedAt = useAppSelector(state =>
    selectOldestFeedUpdatedAt(state, Object.keys(selectFollows(state))),
  );
  const { refresh, isRefreshing } = useTripsRefresh();

  function renderMainCard() {
    if (nextTrip) return <NextTripCard {...nextTrip} />;
    if (hasLoadingFlight) return <NextTripPlaceholder />;
    if (hasFailedFlight) {
      return (
        <ErrorState
          title="We couldn’t load your flight"
          isRetrying={isRefreshing}
          onRetry={() => void refresh()}
        />
      );
    }
    return <WelcomeCard />;
  }

  return (
    <Screen
      onRefresh={refresh}
      header={
        <>
          <ScreenHeader
            title={firstName ? `Kia ora, ${firstName}` : 'Kia ora'}
            subtitle={joinDetails(
              formatDate(today),
              isDeviceZoneDifferent(today) ? 'Auckland time' : 'Auckland',
            )}
            trailing={
              <IconButton
                icon="account-outline"
                label="Profile"
                onPress={() => navigation.navigate('Profile')}
              />
            }
          />
          <UpdatingTag feedUpdatedAt={feedUpdatedAt} />
        </>
      }>
      <StaleTripBanner feedUpdatedAt={feedUpdatedAt} onRetry={refresh} />
      {renderMainCard()}
      <Shortcuts nextTrip={nextTrip} />
      {missingFlightIds.map(flightId => (
        <MissingFlightBanner key={flightId} flightId={flightId} />
      ))}
      {assistantTrips.map(({ flight }) => (
        <DayOfAssistant key={flight.id} flightId={flight.id} />
      ))}
      <FollowedFlights title={nextTrip ? 'Also following' : 'Following'} trips={otherTrips} />
      <ScreeningWaits isRefreshing={isRefreshing} onRetry={refresh} />
    </Screen>
  );
}
