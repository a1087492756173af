import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useUpdateBookingMutation, type Booking, type ReturnFlight } from '../../../api/generated';
import { ListCard, ListRow } from '../../../components';
import { formatDateTime } from '../../../lib';
import { describeParkingError } from '../parkingErrors';
import { ReturnFlightSheet } from '../returnFlight/ReturnFlightSheet';
import { PlateSheet } from './PlateSheet';

function describeLanding(returnFlight: ReturnFlight | null): string {
  if (!returnFlight) return 'We’ll tell you if it lands after your exit';
  return returnFlight.isDisrupted
    ? 'Cancelled or diverted. Choose another'
    : `Lands ${formatDateTime(returnFlight.landsAt)}`;
}

export function BookingActions({ booking, hasStarted }: { booking: Booking; hasStarted: boolean }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'plate' | 'returnFlight' | null>(null);
  const [updateBooking, { isLoading, error, reset }] = useUpdateBookingMutation();
  const { id, returnFlight } = booking;

  function closeSheet() {
    setOpenSheet(null);
    reset();
  }

  async function saveReturnFlight(returnFlightId: string | null) {
    if (isLoading) return;
    const { data } = await updateBooking({ id, updateBookingRequest: { returnFlightId } });
    if (data) closeSheet();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="clock-plus-outline"
          title="Extend your stay"
          subtitle="Pay only for any extra days"
          onPress={() => navigation.navigate('ExtendBooking', { bookingId: id })}
        />
        <ListRow
          icon="airplane-landing"
          title={
            returnFlight
              ? `${returnFlight.flightIata} from ${returnFlight.originName}`
              : 'Add your return flight'
          }
          subtitle={describeLanding(returnFlight)}
          onPress={() => setOpenSheet('returnFlight')}
        />
        <ListRow
          icon="car-outline"
          title={booking.plate ? 'Change plate' : 'Add your plate'}
          subtitle={
            hasStarted ? 'Not possible once your stay has started' : 'Free until your entry time'
          }
          isDisabled={hasStarted}
          hasChevron={!hasStarted}
          onPress={() => setOpenSheet('plate')}
        />
      </ListCard>
      <PlateSheet isOpen={openSheet === 'plate'} booking={booking} onClose={closeSheet} />
      <ReturnFlightSheet
        isOpen={openSheet === 'returnFlight'}
        entryAt={booking.entryAt}
        exitAt={booking.exitAt}
        isSaving={isLoading}
        error={error && describeParkingError(error)}
        onSelect={flight => void saveReturnFlight(flight.id)}
        onRemove={returnFlight ? () => void saveReturnFlight(null) : undefined}
        onClose={closeSheet}
      />
    </>
  );
}
