import { useState } from 'react';

import { getErrorMessage } from '../../api/apiError';
import { useUpdateProfileMutation } from '../../api/generated';
import { Button, Input } from '../../components';

interface AddPlateFormProps {
  savedPlates: string[];
  onSaved: () => void;
}

export function AddPlateForm({ savedPlates, onSaved }: AddPlateFormProps) {
  const [plate, setPlate] = useState('');
  const [updateProfile, { isLoading, error, reset }] = useUpdateProfileMutation();

  async function savePlate() {
    if (isLoading) return;
    const result = await updateProfile({ profileUpdate: { savedPlates: [...savedPlates, plate] } });
    if (!result.error) onSaved();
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
        error={error && getErrorMessage(error)}
        onChangeText={text => {
          setPlate(text);
          if (error) reset();
        }}
        onSubmitEditing={() => void savePlate()}
      />
      <Button label="Save plate" isLoading={isLoading} onPress={() => void savePlate()} />
    </>
  );
}
