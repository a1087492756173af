import { useState } from 'react';

import { getErrorMessage } from '../../api/apiError';
import { useUpdateProfileMutation } from '../../api/generated';
import { Button, Input, Sheet } from '../../components';

interface AddPlateSheetProps {
  isOpen: boolean;
  savedPlates: string[];
  onClose: () => void;
}

export function AddPlateSheet({ isOpen, savedPlates, onClose }: AddPlateSheetProps) {
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();

  async function savePlate(plate: string) {
    await updateProfile({ profileUpdate: { savedPlates: [...savedPlates, plate] } }).unwrap();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} isDismissible={!isLoading} onClose={onClose} title="Add a plate">
      <PlateForm isSaving={isLoading} onSave={savePlate} />
    </Sheet>
  );
}

interface PlateFormProps {
  isSaving: boolean;
  onSave: (plate: string) => Promise<void>;
}

function PlateForm({ isSaving, onSave }: PlateFormProps) {
  const [plate, setPlate] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitPlate() {
    if (isSaving) return;
    setErrorMessage(null);
    onSave(plate).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <>
      <Input
        label="Licence plate"
        variant="code"
        icon="car-outline"
        placeholder="ABC123"
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        value={plate}
        error={errorMessage}
        onChangeText={text => {
          setPlate(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitPlate}
      />
      <Button label="Save plate" isLoading={isSaving} onPress={submitPlate} />
    </>
  );
}
