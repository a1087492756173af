import { useState } from 'react';

import { Chip, ChipRow, FieldError, Overline } from '../../../components';
import { useIsLargeTextLayout } from '../../../theme';
import { PlateInput } from '../PlateInput';

interface PlateFieldProps {
  plate: string;
  savedPlates: string[];
  isRequired: boolean;
  shouldSave: boolean;
  error?: string;
  onChange: (plate: string) => void;
  onShouldSaveChange: (shouldSave: boolean) => void;
}

export function PlateField({
  plate,
  savedPlates,
  isRequired,
  shouldSave,
  error,
  onChange,
  onShouldSaveChange,
}: PlateFieldProps) {
  // Keeps the input mounted when the typed text passes through a saved plate.
  const [hasChosenToType, setHasChosenToType] = useState(false);
  const isLargeText = useIsLargeTextLayout();
  const isTyping = hasChosenToType || !savedPlates.includes(plate);

  function selectSavedPlate(savedPlate: string) {
    setHasChosenToType(false);
    onChange(savedPlate);
  }

  function startTyping() {
    setHasChosenToType(true);
    if (!isTyping) onChange('');
  }

  const rememberChip = plate.trim() !== '' && (
    <Chip
      role="checkbox"
      label="Remember"
      aria-label="Remember this plate"
      icon={shouldSave ? 'check' : 'plus'}
      isSelected={shouldSave}
      onPress={() => onShouldSaveChange(!shouldSave)}
    />
  );

  return (
    <>
      {savedPlates.length > 0 && (
        <>
          <Overline>your car</Overline>
          <ChipRow>
            {savedPlates.map(savedPlate => {
              const isSelected = !isTyping && savedPlate === plate;
              return (
                <Chip
                  key={savedPlate}
                  isCode
                  role="radio"
                  label={savedPlate}
                  icon={isSelected ? 'check' : undefined}
                  isSelected={isSelected}
                  onPress={() => selectSavedPlate(savedPlate)}
                />
              );
            })}
            <Chip
              role="radio"
              icon="plus"
              label="Another car"
              isSelected={isTyping}
              onPress={startTyping}
            />
          </ChipRow>
        </>
      )}
      {isTyping && (
        <PlateInput
          value={plate}
          error={error}
          hint={
            isRequired ? 'The valet needs it to find your car.' : 'Optional. You can add it later.'
          }
          onChangeText={onChange}
          onFocus={() => setHasChosenToType(true)}
          trailing={!isLargeText && rememberChip}
        />
      )}
      {isTyping && isLargeText && rememberChip && <ChipRow>{rememberChip}</ChipRow>}
      {!isTyping && error ? <FieldError message={error} /> : null}
    </>
  );
}
