import { ListCard, ListRow, Sheet } from '../../../components';
import { markLeft, unmarkLeft } from '../../../domain/journey';
import { isApproximateStart } from '../journeyText';
import type { EditSheetProps } from './types';

export function StartSheet({
  journey,
  isOpen,
  onClose,
  onEdit,
  onChangeStart,
}: EditSheetProps & { onChangeStart: () => void }) {
  const { itinerary, progress } = journey;
  const message = isApproximateStart(itinerary)
    ? `${itinerary.startLabel}. This is approximate, so the trip may take a little longer.`
    : itinerary.startLabel;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Starting from" message={message}>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title="Change start point or travel mode"
          onPress={() => {
            onClose();
            onChangeStart();
          }}
        />
        {journey.state === 'active' && (
          <ListRow
            icon={progress ? 'undo' : 'check'}
            title={progress ? 'I haven’t left yet' : 'I’ve left'}
            subtitle={progress ? 'Clears every step you marked' : 'Stops the leave reminders'}
            hasChevron={false}
            onPress={() => {
              onClose();
              onEdit(progress ? unmarkLeft : markLeft);
            }}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
