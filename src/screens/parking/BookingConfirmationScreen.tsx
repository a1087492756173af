import { StyleSheet, View } from 'react-native';

import {
  Button,
  CodeTicket,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  Text,
  Title,
} from '../../components';
import { calculateJourney, type JourneyInputs } from '../../domain/journey';
import { useNow } from '../../hooks/useNow';
import {
  formatDuration,
  formatTimeWithDay,
  isDeviceZoneDifferent,
  MILLISECONDS_PER_MINUTE,
} from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectBookingById } from '../../store/parking/parkingSelectors';
import { selectInputsForBooking } from '../../store/trips/journeySelectors';
import { spacing } from '../../theme';
import { describeCodeUse, listTicketDetails } from './bookingDisplay';
import { MissingBooking } from './MissingBooking';

function describeJourneyEffect(inputs: JourneyInputs, now: Date): string {
  const { leaveBy, hasTravelTime, state } = calculateJourney(inputs, now);
  if (state !== 'active' || !hasTravelTime) return 'Finish planning to see when to leave';

  const previousLeaveBy = calculateJourney({ ...inputs, booking: undefined }, now).leaveBy;
  const earlierMinutes = (previousLeaveBy.getTime() - leaveBy.getTime()) / MILLISECONDS_PER_MINUTE;
  const instruction = `Leave by ${formatTimeWithDay(leaveBy, now)}`;
  return earlierMinutes > 0
    ? `${instruction}, ${formatDuration(Math.round(earlierMinutes))} earlier`
    : instruction;
}

export function BookingConfirmationScreen({
  navigation,
  route,
}: RootScreenProps<'BookingConfirmation'>) {
  const now = useNow();
  const { bookingId } = route.params;
  const booking = useAppSelector(state => selectBookingById(state, bookingId));
  const inputs = useAppSelector(state => selectInputsForBooking(state, bookingId));
  if (!booking) return <MissingBooking />;

  const isSetupOpen = navigation.getState().routes.some(({ name }) => name === 'JourneySetup');
  const footer = inputs ? (
    <Button
      label={isSetupOpen ? 'Continue planning' : 'View journey'}
      onPress={() =>
        navigation.popTo(isSetupOpen ? 'JourneySetup' : 'Journey', { flightId: inputs.flight.id })
      }
    />
  ) : (
    <Button label="Done" onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      <View style={styles.heading}>
        <IconTile shape="circle" tone="solid" icon="check" size={64} />
        <Title align="center">You’re booked</Title>
        <Text variant="caption" align="center">
          {describeCodeUse(booking)}
          {isDeviceZoneDifferent(now) && ' Times are Auckland time.'}
        </Text>
      </View>
      <CodeTicket code={booking.code} details={listTicketDetails(booking)} />
      <ListCard>
        {inputs ? (
          <ListRow
            icon="map-marker-path"
            title="Added to your journey"
            subtitle={describeJourneyEffect(inputs, now)}
          />
        ) : (
          <ListRow
            icon="email-outline"
            title="Receipt on its way"
            subtitle="We’re emailing it with your code"
          />
        )}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
