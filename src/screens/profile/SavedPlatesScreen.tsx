import { useState } from 'react';

import { getErrorMessage } from '../../api/apiError';
import { useUpdateProfileMutation } from '../../api/generated';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  ListCard,
  Screen,
  ScreenHeader,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { AddPlateSheet } from './AddPlateSheet';
import { SavedPlateRow } from './SavedPlateRow';
import { useMemberOrLeave } from './useMemberOrLeave';

export function SavedPlatesScreen({ navigation }: RootScreenProps<'SavedPlates'>) {
  const plates = useMemberOrLeave()?.savedPlates ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const [plateToRemove, setPlateToRemove] = useState<string | null>(null);
  const [updateProfile, removal] = useUpdateProfileMutation();

  function closeRemovalSheet() {
    setPlateToRemove(null);
    removal.reset();
  }

  async function removePlate() {
    const savedPlates = plates.filter(plate => plate !== plateToRemove);
    const { error } = await updateProfile({ profileUpdate: { savedPlates } });
    if (!error) closeRemovalSheet();
  }

  return (
    <Screen
      header={<ScreenHeader title="Saved plates" onBack={() => navigation.goBack()} />}
      footer={<Button icon="plus" label="Add a plate" onPress={() => setIsAdding(true)} />}>
      {plates.length === 0 ? (
        <EmptyState
          icon="car-outline"
          title="No saved plates"
          message="Save your licence plate and choose it with one tap when you book parking."
        />
      ) : (
        <>
          <ListCard>
            {plates.map(plate => (
              <SavedPlateRow key={plate} plate={plate} onRemove={() => setPlateToRemove(plate)} />
            ))}
          </ListCard>
          <Text variant="caption" align="center">
            Choose one with a tap when you book parking.
          </Text>
        </>
      )}
      <AddPlateSheet isOpen={isAdding} savedPlates={plates} onClose={() => setIsAdding(false)} />
      <ConfirmSheet
        isOpen={plateToRemove !== null}
        onClose={closeRemovalSheet}
        title={`Remove ${plateToRemove ?? 'plate'}?`}
        message="Bookings that already use this plate keep it."
        confirmLabel="Remove plate"
        cancelLabel="Keep it"
        isDestructive
        isLoading={removal.isLoading}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={() => void removePlate()}
      />
    </Screen>
  );
}
