import { Sheet } from '../../../components';
import { applySettings, MAX_BUFFER_MINUTES } from '../../../domain/journey';
import { MinutesForm } from './MinutesForm';
import type { EditSheetProps } from './types';

export function BufferSheet({ journey, isOpen, onClose, onEdit }: EditSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Buffer"
      message="Extra time for the unexpected.">
      <MinutesForm
        journey={journey}
        initialMinutes={journey.itinerary.bufferMin}
        range={{ min: 0, max: MAX_BUFFER_MINUTES }}
        applyMinutes={(itinerary, bufferMin) => applySettings(itinerary, { bufferMin })}
        onSubmit={edit => {
          onClose();
          onEdit(edit);
        }}
      />
    </Sheet>
  );
}
