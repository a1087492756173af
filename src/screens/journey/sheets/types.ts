import type { Journey } from '../../../domain/journey';
import type { ItineraryEdit } from '../../../store/trips/tripsThunks';

export interface EditSheetProps {
  journey: Journey;
  isOpen: boolean;
  onClose: () => void;
  /** Journey saves the edit at once; Journey Setup holds it until Save. */
  onEdit: (edit: ItineraryEdit) => void;
}
