import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet, OptionSheet, showToast, type SheetOption } from '../../../components';
import { describeRoute } from '../../../domain/flights';
import { isJourneyEditable } from '../../../domain/journey';
import { useAppDispatch } from '../../../store/hooks';
import { itineraryDeleted } from '../../../store/trips/tripsSlice';
import type { EditSheetProps } from './types';

type MenuAction = 'edit' | 'flight' | 'delete';

export function JourneyMenu({ journey, isOpen, onClose }: Omit<EditSheetProps, 'onEdit'>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { flight, booking } = journey;
  const flightId = flight.id;

  const editOption: SheetOption<MenuAction> = {
    value: 'edit',
    icon: 'pencil-outline',
    label: 'Edit plan',
    description: `Start, mode${journey.kind === 'pickup' ? '' : ', bag'} and buffer`,
  };
  const options: SheetOption<MenuAction>[] = [
    ...(isJourneyEditable(journey) ? [editOption] : []),
    { value: 'flight', icon: 'airplane', label: 'Flight details' },
    { value: 'delete', icon: 'trash-can-outline', label: 'Delete journey', isDestructive: true },
  ];

  function selectAction(action: MenuAction) {
    if (action === 'delete') setIsConfirming(true);
    else navigation.navigate(action === 'edit' ? 'JourneySetup' : 'FlightDetail', { flightId });
  }

  function deleteJourney() {
    navigation.goBack();
    dispatch(itineraryDeleted({ flightId }));
    showToast({ message: 'Journey deleted' });
  }

  const bookingNote = booking ? ' Your parking booking isn’t cancelled.' : '';
  return (
    <>
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={describeRoute(flight)}
        options={options}
        onSelect={selectAction}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this journey?"
        message={`Its steps and reminders will be removed.${bookingNote}`}
        confirmLabel="Delete journey"
        cancelLabel="Keep journey"
        isDestructive
        onConfirm={deleteJourney}
      />
    </>
  );
}
