import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { EmptyState, Screen, ScreenHeader, Shimmer } from '../../components';
import { radii } from '../../theme';

/** The height of a booking's `CodeTicket` at 100% text size. */
const TICKET_HEIGHT = 421;

/** For a link to a booking that is not on this device, or one that was removed while open. */
export function MissingBooking({ isLoading = false }: { isLoading?: boolean }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Booking" onBack={() => navigation.goBack()} />}>
      {isLoading ? (
        <View accessible role="progressbar" aria-label="Loading your booking">
          <Shimmer height={TICKET_HEIGHT} radius={radii.card} />
        </View>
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
