import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button, FormInput, SegmentedControl, Sheet, type Segment } from '../../../components';
import { addCustomStep, MAX_STEP_MINUTES, type StepPlacement } from '../../../domain/journey';
import { getMinutesError, MinutesInput, parseMinutes } from './MinutesInput';
import type { EditSheetProps } from './types';
import { useLeaveByPreview } from './useLeaveByPreview';

const MAX_LABEL_LENGTH = 40;
const RANGE = { min: 1, max: MAX_STEP_MINUTES };

const DEPARTURE_PLACEMENTS: Segment<StepPlacement>[] = [
  { value: 'onTheWay', label: 'On the way' },
  { value: 'beforeSecurity', label: 'Before security' },
  { value: 'afterSecurity', label: 'After security' },
];
const PICKUP_PLACEMENTS: Segment<StepPlacement>[] = [
  { value: 'onTheWay', label: 'On the way' },
  { value: 'beforeSecurity', label: 'At the airport' },
];

interface FormValues {
  label: string;
  minutes: string;
  placement: StepPlacement;
}

function CustomStepForm({ journey, onClose, onEdit }: EditSheetProps) {
  const { control, handleSubmit } = useForm<FormValues>({
    defaultValues: { label: '', minutes: '10', placement: 'onTheWay' },
  });
  const [minutesText, placement] = useWatch({ control, name: ['minutes', 'placement'] });
  const minutes = parseMinutes(minutesText, RANGE);
  const leaveByPreview = useLeaveByPreview(
    journey,
    minutes === null
      ? undefined
      : addCustomStep(journey.itinerary, { label: '', minutes, placement }),
  );

  const submit = handleSubmit(values => {
    const step = { ...values, label: values.label.trim(), minutes: Number(values.minutes) };
    onClose();
    onEdit(itinerary => addCustomStep(itinerary, step));
  });

  return (
    <>
      <FormInput
        control={control}
        name="label"
        label="What is it?"
        placeholder="Petrol, collect a friend, lounge…"
        maxLength={MAX_LABEL_LENGTH}
        rules={{ validate: label => label.trim() !== '' || 'Give this step a name.' }}
      />
      <Controller
        control={control}
        name="placement"
        render={({ field }) => (
          <SegmentedControl
            label="When"
            options={journey.kind === 'pickup' ? PICKUP_PLACEMENTS : DEPARTURE_PLACEMENTS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="minutes"
        rules={{ validate: text => parseMinutes(text, RANGE) !== null || getMinutesError(RANGE) }}
        render={({ field, fieldState }) => (
          <MinutesInput
            value={field.value}
            range={RANGE}
            hint={leaveByPreview}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onSubmit={() => void submit()}
          />
        )}
      />
      <Button label="Add step" onPress={() => void submit()} />
    </>
  );
}

export function CustomStepSheet(props: EditSheetProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title="Add a step">
      <CustomStepForm {...props} />
    </Sheet>
  );
}
