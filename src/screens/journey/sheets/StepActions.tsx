import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, type ListRowProps } from '../../../components';
import {
  applySettings,
  isOutletStep,
  markStepDone,
  removeStep,
  resetStepMinutes,
  unmarkStep,
  type Journey,
  type TimelineStep,
} from '../../../domain/journey';
import { formatDuration } from '../../../lib';
import type { ItineraryEdit } from '../../../store/trips/tripsThunks';
import { getStepAppearance } from '../journeyText';

interface StepActionsProps {
  journey: Journey;
  step: TimelineStep;
  canMarkDone: boolean;
  onEdit: (edit: ItineraryEdit) => void;
  onBookParking: () => void;
}

/** Lists what can be done with a step besides changing its minutes. */
export function StepActions({
  journey,
  step,
  canMarkDone,
  onEdit,
  onBookParking,
}: StepActionsProps) {
  const navigation = useNavigation();
  const { booking, flight } = journey;
  const { id, refId, automaticTiming } = step;
  const actions: ListRowProps[] = [];

  if (step.basis === 'user' && automaticTiming && automaticTiming.basis !== 'unknown') {
    actions.push({
      icon: 'restore',
      title: 'Use live time',
      subtitle: `${formatDuration(automaticTiming.minutes)} now, kept up to date`,
      onPress: () => onEdit(itinerary => resetStepMinutes(itinerary, id)),
    });
  }

  if (step.type === 'checkin') {
    const hasCheckedBag = !journey.itinerary.hasCheckedBag;
    actions.push({
      icon: hasCheckedBag ? 'bag-suitcase-outline' : 'bag-suitcase-off-outline',
      title: hasCheckedBag ? 'I’m checking a bag' : 'I’m not checking a bag',
      subtitle: hasCheckedBag
        ? 'Plan to reach bag drop before it closes'
        : 'Plan for the gate only',
      onPress: () => onEdit(itinerary => applySettings(itinerary, { hasCheckedBag })),
    });
  }

  if (step.type === 'parking') {
    actions.push({
      icon: 'parking',
      title: booking ? 'View booking' : 'Book parking',
      subtitle: booking?.code,
      hasChevron: true,
      onPress: booking
        ? () => navigation.navigate('BookingDetail', { bookingId: booking.id })
        : onBookParking,
    });
  }

  if (isOutletStep(step) && refId) {
    actions.push({
      icon: 'storefront-outline',
      title: 'Hours and location',
      hasChevron: true,
      onPress: () => navigation.navigate('OutletDetail', { outletId: refId, flightId: flight.id }),
    });
  }

  if (canMarkDone && journey.state === 'active' && step.type !== 'arrival') {
    actions.push(
      step.completedAt
        ? {
            icon: 'undo',
            title: 'Not done yet',
            onPress: () => onEdit(itinerary => unmarkStep(itinerary, id)),
          }
        : {
            icon: 'check',
            title: getStepAppearance(step, journey).doneLabel,
            subtitle: 'Marks every step up to here as done',
            onPress: () => onEdit((itinerary, now) => markStepDone(itinerary, id, now)),
          },
    );
  }

  if (!automaticTiming) {
    actions.push({
      icon: 'trash-can-outline',
      iconTone: 'error',
      title: 'Remove step',
      titleColor: 'error',
      onPress: () => onEdit(itinerary => removeStep(itinerary, id)),
    });
  }

  if (actions.length === 0) return null;
  return (
    <ListCard>
      {actions.map(action => (
        <ListRow key={action.title} hasChevron={false} {...action} />
      ))}
    </ListCard>
  );
}
