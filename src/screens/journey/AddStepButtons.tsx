import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components';
import { canAddStep, findStepByType, type Journey } from '../../domain/journey';
import { spacing } from '../../theme';

export type AddStepKind = 'parking' | 'outlet' | 'custom';

interface AddStepButtonsProps {
  journey: Journey;
  onAdd: (kind: AddStepKind) => void;
}

export function AddStepButtons({ journey, onAdd }: AddStepButtonsProps) {
  if (!canAddStep(journey.itinerary)) {
    return (
      <Text variant="caption" align="center">
        This journey is full. Remove a step to add another.
      </Text>
    );
  }

  const { itinerary, timeline } = journey;
  const canAddParking =
    itinerary.mode === 'drive' &&
    !findStepByType(timeline, 'parking') &&
    !findStepByType(itinerary.steps, 'parking')?.completedAt;
  const renderButton = (kind: AddStepKind, label: string, accessibleName: string) => (
    <Button
      variant="tonal"
      size="medium"
      icon="plus"
      label={label}
      aria-label={accessibleName}
      onPress={() => onAdd(kind)}
      style={styles.button}
    />
  );

  return (
    <View style={styles.row}>
      {canAddParking && renderButton('parking', 'Parking', 'Add parking')}
      {renderButton('outlet', 'Shop or eat', 'Add a place to shop or eat')}
      {renderButton('custom', 'Other', 'Add other step')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
