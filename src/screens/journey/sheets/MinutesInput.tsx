import { IconButton, Input } from '../../../components';

const INCREMENT_MINUTES = 5;

export interface MinutesRange {
  min: number;
  max: number;
}

/** Returns the whole minutes in `text`, or null if it is anything else or is outside the range. */
export function parseMinutes(text: string, { min, max }: MinutesRange): number | null {
  const minutes = /^\s*\d+\s*$/.test(text) ? Number(text) : Number.NaN;
  return minutes >= min && minutes <= max ? minutes : null;
}

export function getMinutesError({ min, max }: MinutesRange): string {
  return `Enter whole minutes from ${min} to ${max}.`;
}

interface MinutesInputProps {
  value: string;
  range: MinutesRange;
  hint?: string;
  error?: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function MinutesInput({ value, range, hint, error, onChange, onSubmit }: MinutesInputProps) {
  function changeBy(deltaMinutes: number) {
    const minutes = (Number.parseInt(value, 10) || 0) + deltaMinutes;
    onChange(String(Math.min(range.max, Math.max(range.min, minutes))));
  }

  return (
    <Input
      label="Minutes"
      variant="code"
      inputMode="numeric"
      selectTextOnFocus
      value={value}
      hint={hint}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      trailing={
        <>
          <IconButton
            variant="tonal"
            icon="minus"
            label={`${INCREMENT_MINUTES} minutes less`}
            onPress={() => changeBy(-INCREMENT_MINUTES)}
          />
          <IconButton
            variant="tonal"
            icon="plus"
            label={`${INCREMENT_MINUTES} minutes more`}
            onPress={() => changeBy(INCREMENT_MINUTES)}
          />
        </>
      }
    />
  );
}
