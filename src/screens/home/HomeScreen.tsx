import { useNavigation } from '@react-navigation/native';

import { IconButton, Screen, ScreenHeader } from '../../components';
import { findNextTrip } from '../../domain/journey';
import { useClockSelector } from '../../hooks/useClockSelector';
import { formatDate, isDeviceZoneDifferent, joinDetails } from '../../lib';
import { selectFlightById, selectOldestFeedUpdatedAt } from '../../store/flights/flightsSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';
import { selectTrips } from '../../store/trips/journeySelectors';
import { selectFollows } from '../../store/trips/tripsSelectors';
import type { RootState } from '../../store/types';
import { DayOfAssistant } from '../explore/DayOfAssistant';
import { StaleFlightsBanner } from '../flights/StaleFlightsBanner';
import { useToday, useTripsRefresh } from '../journey/journeyHooks';
import { JourneyUnavailable } from '../journey/JourneyUnavailable';
import { FollowedFlights } from './FollowedFlights';
import { NextTripCard } from './NextTripCard';
import { ScreeningWaits } from './ScreeningWaits';
import { Shortcuts } from './Shortcuts';
import { WelcomeCard } from './WelcomeCard';

function selectHomeTrips(state: RootState, now: Date) {
  const trips = selectTrips(state, now);
  const nextTrip = findNextTrip(trips, now);
  return {
    nextTrip,
    otherTrips: trips.filter(trip => trip !== nextTrip),
    hasUncachedFlight: Object.keys(selectFollows(state)).some(id => !selectFlightById(state, id)),
  };
}

export function HomeScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const firstName = useAppSelector(selectCurrentUser)?.name.trim().split(/\s+/)[0];
  const { nextTrip, otherTrips, hasUncachedFlight } = useClockSelector(selectHomeTrips);
  const feedUpdatedAt = useAppSelector(state =>
    selectOldestFeedUpdatedAt(state, Object.keys(selectFollows(state))),
  );
  const { refresh, isRefreshing } = useTripsRefresh();

  function renderMainCard() {
    if (nextTrip) return <NextTripCard {...nextTrip} />;
    if (hasUncachedFlight)
      return <JourneyUnavailable isRefreshing={isRefreshing} onRetry={refresh} />;
    return <WelcomeCard />;
  }

  return (
    <Screen
      onRefresh={refresh}
      header={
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
      }>
      <StaleFlightsBanner feedUpdatedAt={feedUpdatedAt} onRetry={refresh} />
      {renderMainCard()}
      <Shortcuts nextTrip={nextTrip} />
      {nextTrip && <DayOfAssistant flightId={nextTrip.flight.id} />}
      <FollowedFlights title={nextTrip ? 'Also following' : 'Following'} trips={otherTrips} />
      <ScreeningWaits isRefreshing={isRefreshing} onRetry={refresh} />
    </Screen>
  );
}
