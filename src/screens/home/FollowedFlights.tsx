import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, ListCard, SectionHeader } from '../../components';
import type { Trip } from '../../domain/journey';
import { isLeavePending } from '../../domain/reminders';
import { formatTimeWithDay } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { selectCodeshare } from '../../store/trips/tripsSelectors';
import { spacing } from '../../theme';
import { FlightRow } from '../flights/FlightRow';
import { useToday } from '../journey/journeyHooks';

function FollowedFlight({ flight, journey }: Trip) {
  const navigation = useNavigation();
  const today = useToday();
  const codeshareIata = useAppSelector(state => selectCodeshare(state, flight.id));

  return (
    <View>
      <FlightRow
        hasDirection
        flight={flight}
        referenceTime={today}
        matchedCodeshare={codeshareIata}
        onPress={flightId => navigation.navigate('FlightDetail', { flightId })}
      />
      {journey?.state === 'active' && (
        <Button
          variant="tonal"
          size="small"
          icon="map-marker-path"
          label={
            isLeavePending(journey)
              ? `Leave by ${formatTimeWithDay(journey.leaveBy, today)}`
              : 'View journey'
          }
          onPress={() => navigation.navigate('Journey', { flightId: flight.id })}
          style={styles.journeyLink}
        />
      )}
    </View>
  );
}

export function FollowedFlights({ title, trips }: { title: string; trips: Trip[] }) {
  if (trips.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {trips.map(trip => (
          <FollowedFlight key={trip.flight.id} {...trip} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  journeyLink: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
