import { Controller, useForm, useWatch } from 'react-hook-form';

import type { Itinerary } from '../../../api/generated';
import { Button, Chip, ChipRow } from '../../../components';
import { MAX_STEP_MINUTES, type Journey } from '../../../domain/journey';
import { formatDuration } from '../../../lib';
import type { ItineraryEdit } from '../../../store/trips/tripsThunks';
import { getMinutesError, MinutesInput, parseMinutes, type MinutesRange } from './MinutesInput';
import { useLeaveByPreview } from './useLeaveByPreview';

const DEFAULT_RANGE: MinutesRange = { min: 0, max: MAX_STEP_MINUTES };

interface MinutesFormProps {
  journey: Journey;
  initialMinutes: number | null;
  range?: MinutesRange;
  presets?: { label: string; minutes: number }[];
  submitLabel?: string;
  applyMinutes: (itinerary: Itinerary, minutes: number) => Itinerary;
  onSubmit: (edit: ItineraryEdit) => void;
}

/** Edits one duration, and shows its effect on leave-by before it is saved. */
export function MinutesForm({
  journey,
  initialMinutes,
  range = DEFAULT_RANGE,
  presets = [],
  submitLabel = 'Save minutes',
  applyMinutes,
  onSubmit,
}: MinutesFormProps) {
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { minutes: String(initialMinutes ?? '') },
  });
  const minutes = parseMinutes(useWatch({ control, name: 'minutes' }), range);
  const leaveByPreview = useLeaveByPreview(
    journey,
    minutes === null ? undefined : applyMinutes(journey.itinerary, minutes),
  );
  const submit = handleSubmit(values =>
    onSubmit(itinerary => applyMinutes(itinerary, Number(values.minutes))),
  );

  return (
    <>
      {presets.length > 0 && (
        <ChipRow>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              label={`${preset.label}, ${formatDuration(preset.minutes)}`}
              onPress={() => setValue('minutes', String(preset.minutes), { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <Controller
        control={control}
        name="minutes"
        rules={{ validate: text => parseMinutes(text, range) !== null || getMinutesError(range) }}
        render={({ field, fieldState }) => (
          <MinutesInput
            value={field.value}
            range={range}
            hint={leaveByPreview}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onSubmit={() => void submit()}
          />
        )}
      />
      <Button label={submitLabel} onPress={() => void submit()} />
    </>
  );
}
