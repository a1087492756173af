import { useState } from 'react';

import { useUpdateBookingMutation, type Booking } from '../../../api/generated';
import { Button, Chip, ChipRow, Sheet, showToast } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUser } from '../../../store/session/sessionSelectors';
import { describeParkingError } from '../parkingErrors';
import { PlateInput } from '../PlateInput';

interface PlateFormProps {
  booking: Booking;
  onClose: () => void;
}

function PlateForm({ booking, onClose }: PlateFormProps) {
  const savedPlates = useAppSelector(selectCurrentUser)?.savedPlates ?? [];
  const [plate, setPlate] = useState(booking.plate ?? '');
  const [updateBooking, { isLoading, error }] = useUpdateBookingMutation();

  async function savePlate() {
    const { data } = await updateBooking({ id: booking.id, updateBookingRequest: { plate } });
    if (!data) return;
    showToast({ message: data.plate ? `Plate changed to ${data.plate}` : 'Plate removed' });
    onClose();
  }

  return (
    <>
      <PlateInput
        value={plate}
        error={error && describeParkingError(error)}
        onChangeText={setPlate}
        onSubmitEditing={() => void savePlate()}
      />
      {savedPlates.length > 0 && (
        <ChipRow>
          {savedPlates.map(savedPlate => (
            <Chip
              key={savedPlate}
              isCode
              role="radio"
              label={savedPlate}
              isSelected={savedPlate === plate}
              onPress={() => setPlate(savedPlate)}
            />
          ))}
        </ChipRow>
      )}
      <Button label="Save plate" isLoading={isLoading} onPress={() => void savePlate()} />
    </>
  );
}

export function PlateSheet({ isOpen, ...props }: PlateFormProps & { isOpen: boolean }) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title="Which car?"
      message="You can change it for free until your entry time.">
      <PlateForm {...props} />
    </Sheet>
  );
}
