import { useNavigation } from '@react-navigation/native';

import { EmptyState, Screen, ScreenHeader, SkeletonRows } from '../../components';

/** For a link to a booking that is not on this device, or one that was removed while open. */
export function MissingBooking({ isLoading = false }: { isLoading?: boolean }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Booking" onBack={() => navigation.goBack()} />}>
      {isLoading ? (
        <SkeletonRows label="Loading your booking" />
      ) : (
        <EmptyState
          icon="ticket-outline"
          title="We can’t find that booking"
          message="Check that you’re online and signed in to the account that made it."
          action={{
            label: 'See my bookings',
            onPress: () => navigation.navigate('Tabs', { screen: 'Parking' }, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
