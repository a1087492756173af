import { ListCard, ListRow, Overline, Sheet } from '../../../components';
import { setParkingMinutes } from '../../../domain/journey';
import { MinutesForm } from './MinutesForm';
import type { EditSheetProps } from './types';

const SUGGESTED_MINUTES = 15;

export function ParkingSheet({
  journey,
  isOpen,
  onClose,
  onEdit,
  onBookParking,
}: EditSheetProps & { onBookParking: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add parking">
      <ListCard>
        <ListRow
          icon="parking"
          title="Book parking"
          subtitle="Short stay, long stay or valet. We’ll add the transfer time."
          onPress={() => {
            onClose();
            onBookParking();
          }}
        />
      </ListCard>
      <Overline>or allow time without a booking</Overline>
      <MinutesForm
        journey={journey}
        initialMinutes={SUGGESTED_MINUTES}
        submitLabel="Add parking time"
        applyMinutes={(itinerary, minutes) => setParkingMinutes(itinerary, minutes, null)}
        onSubmit={edit => {
          onClose();
          onEdit(edit);
        }}
      />
    </Sheet>
  );
}
