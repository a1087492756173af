import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components';
import { markLeft, markStepDone, unmarkLeft, unmarkStep, type Journey } from '../../domain/journey';
import { useAppDispatch } from '../../store/hooks';
import { editItinerary, type ItineraryEdit } from '../../store/trips/tripsThunks';
import { spacing } from '../../theme';
import { getStepAppearance } from './journeyText';

/** Marks the current step as done, or undoes the latest mark. */
export function ProgressActions({ journey }: { journey: Journey }) {
  const dispatch = useAppDispatch();
  const applyEdit = (edit: ItineraryEdit) => dispatch(editItinerary(journey.flight.id, edit));

  if (!journey.progress) {
    return <Button icon="check" label="I’ve left" onPress={() => applyEdit(markLeft)} />;
  }

  const { currentStep } = journey.progress;
  const lastDoneStep = journey.timeline.filter(step => step.completedAt).at(-1);
  const undoLastMark = () =>
    applyEdit(itinerary =>
      lastDoneStep ? unmarkStep(itinerary, lastDoneStep.id) : unmarkLeft(itinerary),
    );

  if (!currentStep) {
    return <Button variant="secondary" icon="undo" label="Undo last step" onPress={undoLastMark} />;
  }
  return (
    <View style={styles.row}>
      <IconButton variant="muted" icon="undo" label="Undo last step" onPress={undoLastMark} />
      <Button
        icon="check"
        label={getStepAppearance(currentStep, journey).doneLabel}
        onPress={() => applyEdit((itinerary, now) => markStepDone(itinerary, currentStep.id, now))}
        style={styles.mainAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mainAction: { flex: 1 },
});
