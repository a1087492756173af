import type { Itinerary } from '../../../api/generated';
import { Sheet } from '../../../components';
import { MAX_STEP_MINUTES, setParkingMinutes, setStepMinutes } from '../../../domain/journey';
import type { ItineraryEdit } from '../../../store/trips/tripsThunks';
import { useToday } from '../journeyHooks';
import { getStepAppearance, getStepSource } from '../journeyText';
import { MinutesForm } from './MinutesForm';
import { StepActions } from './StepActions';
import type { EditSheetProps } from './types';

const TRAVEL_RANGE = { min: 1, max: MAX_STEP_MINUTES };

interface StepSheetProps extends Omit<EditSheetProps, 'isOpen'> {
  /** The sheet is open while this names a step of the journey. */
  stepId: string | null;
  /** False in Journey Setup, which plans the trip and does not track it. */
  canMarkDone?: boolean;
  onBookParking: () => void;
}

export function StepSheet({
  journey,
  stepId,
  canMarkDone = true,
  onClose,
  onEdit,
  onBookParking,
}: StepSheetProps) {
  const today = useToday();
  const step = [...journey.timeline, journey.arrivalStep].find(item => item?.id === stepId);
  if (!step) return <Sheet isOpen={false} onClose={onClose} title="" />;

  const isUnknown = step.basis === 'unknown';
  const applyMinutes = (itinerary: Itinerary, minutes: number) => {
    // Saving without a change must not freeze a step that follows live data.
    if (minutes === step.minutes) return itinerary;
    return step.type === 'parking'
      ? setParkingMinutes(itinerary, minutes, journey.booking?.id ?? null)
      : setStepMinutes(itinerary, step.id, minutes);
  };

  function submitEdit(edit: ItineraryEdit) {
    onClose();
    onEdit(edit);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={isUnknown ? 'How long is the trip?' : getStepAppearance(step, journey).title}
      message={
        isUnknown
          ? 'We can’t work out the travel time to the airport, so enter your best guess.'
          : `${getStepSource(step, journey, today).text}.${step.basis === 'user' ? '' : ' Change it and we’ll keep yours.'}`
      }>
      <MinutesForm
        journey={journey}
        initialMinutes={isUnknown ? null : step.minutes}
        range={step.type === 'travel' ? TRAVEL_RANGE : undefined}
        applyMinutes={applyMinutes}
        onSubmit={submitEdit}
      />
      <StepActions
        journey={journey}
        step={step}
        canMarkDone={canMarkDone}
        onEdit={submitEdit}
        onBookParking={() => {
          onClose();
          onBookParking();
        }}
      />
    </Sheet>
  );
}
