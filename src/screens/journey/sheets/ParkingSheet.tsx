import { useGetParkingCatalogueQuery } from '../../../api/generated';
import { ListCard, ListRow, Overline, Sheet } from '../../../components';
import { setParkingMinutes } from '../../../domain/journey';
import { useAppSelector } from '../../../store/hooks';
import { selectParkingCatalogue } from '../../../store/parking/parkingSelectors';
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
  // The query fills the cached catalogue, which also works offline.
  useGetParkingCatalogueQuery(undefined, { skip: !isOpen });
  const products = useAppSelector(selectParkingCatalogue)?.products ?? [];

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
        presets={products.map(({ name, transferMinutes }) => ({
          label: name,
          minutes: transferMinutes,
        }))}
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
