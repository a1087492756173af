import { EmptyState, ErrorState, Screen, ScreenHeader } from '../../components';
import { formatDate } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { selectFlightById } from '../../store/flights/flightsSelectors';
import { useAppSelector } from '../../store/hooks';
import { BookingFormSkeleton } from './booking/BookingFormSkeleton';
import { BookingFormView } from './booking/BookingFormView';
import { useParkingCatalogue } from './useParkingCatalogue';

export function ParkingBookingScreen({ navigation, route }: RootScreenProps<'ParkingBooking'>) {
  const { flightId, productId } = route.params ?? {};
  const { catalogue, canPay, hasFailed, refresh } = useParkingCatalogue();
  const flight = useAppSelector(state => (flightId ? selectFlightById(state, flightId) : null));
  const [fallbackProduct] = catalogue?.products ?? [];

  const header = (
    <ScreenHeader
      title="Book parking"
      subtitle={
        flight
          ? `for ${flight.flightIata} · ${formatDate(flight.scheduled)}`
          : 'at Auckland’s airport'
      }
      onBack={() => navigation.goBack()}
    />
  );

  if (catalogue && fallbackProduct) {
    return (
      <BookingFormView
        header={header}
        catalogue={catalogue}
        fallbackProduct={fallbackProduct}
        canPay={canPay}
        flightId={flightId}
        productId={productId}
      />
    );
  }
  return (
    <Screen header={header}>
      {catalogue && (
        <EmptyState
          icon="car-off"
          title="No car parks to book"
          message="Nothing is on sale right now. Please check again later."
          action={{ label: 'Check again', onPress: () => void refresh() }}
        />
      )}
      {!catalogue && hasFailed && (
        <ErrorState title="We couldn’t load the car parks" onRetry={() => void refresh()} />
      )}
      {!catalogue && !hasFailed && <BookingFormSkeleton />}
    </Screen>
  );
}
