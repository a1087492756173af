import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, IconButton, Screen, ScreenHeader, SectionHeader } from '../../components';
import { isJourneyEditable, isLeaveByNear, type Journey } from '../../domain/journey';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectFeedUpdatedAt } from '../../store/flights/flightsSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editItinerary, type ItineraryEdit } from '../../store/trips/tripsThunks';
import { AddOutletSheet } from '../explore/AddOutletSheet';
import { JourneyBookingNotice } from '../parking/JourneyBookingNotice';
import { AddStepButtons, type AddStepKind } from './AddStepButtons';
import { JourneyHero } from './JourneyHero';
import { useToday } from './journeyHooks';
import { JourneyNotices } from './JourneyNotices';
import { JourneyTimeline } from './JourneyTimeline';
import { ProgressActions } from './ProgressActions';
import { BufferSheet } from './sheets/BufferSheet';
import { CustomStepSheet } from './sheets/CustomStepSheet';
import { JourneyMenu } from './sheets/JourneyMenu';
import { ParkingSheet } from './sheets/ParkingSheet';
import { StartSheet } from './sheets/StartSheet';
import { StepSheet } from './sheets/StepSheet';
import {
  BUFFER_ROW_ID,
  buildPassengerRows,
  buildTravellerRows,
  START_ROW_ID,
} from './timelineRows';
import { StaleTripBanner, UpdatingTag } from './TripFreshness';
import { useFlightSubtitle } from './useFlightSubtitle';

type OpenSheet =
  { type: 'menu' } | { type: 'add'; kind: AddStepKind } | { type: 'row'; id: string };

interface JourneyViewProps {
  journey: Journey;
  onRefresh: () => Promise<void>;
}

export function JourneyView({ journey, onRefresh }: JourneyViewProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isReadyToLeave = useClockSelector((_state, now) => isLeaveByNear(journey, now));
  const subtitle = useFlightSubtitle(journey.flight);
  // An expired journey's flight is no longer polled, so its age is not flagged.
  const feedUpdatedAt = useAppSelector(state =>
    journey.state === 'expired' ? null : selectFeedUpdatedAt(state, journey.flight.id),
  );
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  const { flight, state, kind } = journey;
  const flightId = flight.id;
  const isEditable = isJourneyEditable(journey);
  const rowId = openSheet?.type === 'row' ? openSheet.id : null;
  const addKind = openSheet?.type === 'add' ? openSheet.kind : null;

  const closeSheet = () => setOpenSheet(null);
  const openRow = isEditable ? (id: string) => setOpenSheet({ type: 'row', id }) : undefined;
  const openSetup = () => navigation.navigate('JourneySetup', { flightId });
  const bookParking = () => navigation.navigate('ParkingBooking', { flightId });
  const sheetProps = {
    journey,
    onClose: closeSheet,
    onEdit: (edit: ItineraryEdit) => dispatch(editItinerary(flightId, edit)),
  };

  function renderFooter() {
    if (state === 'draft') return <Button label="Finish planning" onPress={openSetup} />;
    if (state === 'active') {
      return journey.progress || isReadyToLeave ? <ProgressActions journey={journey} /> : null;
    }
    return (
      <Button
        icon="magnify"
        label="Find another flight"
        onPress={() => navigation.navigate('Tabs', { screen: 'Flights' }, { pop: true })}
      />
    );
  }

  return (
    <Screen
      onRefresh={onRefresh}
      footer={renderFooter()}
      header={
        <>
          <ScreenHeader
            title={kind === 'pickup' ? 'Pick-up' : 'Journey'}
            subtitle={subtitle}
            onBack={() => navigation.goBack()}
            trailing={
              <IconButton
                icon="dots-horizontal"
                label="Journey options"
                onPress={() => setOpenSheet({ type: 'menu' })}
              />
            }
          />
          <UpdatingTag feedUpdatedAt={feedUpdatedAt} />
        </>
      }>
      <StaleTripBanner feedUpdatedAt={feedUpdatedAt} onRetry={onRefresh} />
      <JourneyHero journey={journey} />
      <JourneyNotices journey={journey} />
      <JourneyBookingNotice flightId={flightId} />
      {!isEditable && <SectionHeader title="Your plan" />}
      <JourneyTimeline
        label="Your steps"
        rows={buildTravellerRows(journey, today)}
        onEditRow={openRow}
      />
      {isEditable && (
        <AddStepButtons
          journey={journey}
          onAdd={stepKind => setOpenSheet({ type: 'add', kind: stepKind })}
        />
      )}
      {kind === 'pickup' && isEditable && (
        <>
          <SectionHeader title="Their arrival" />
          <JourneyTimeline
            label="Their steps"
            rows={buildPassengerRows(journey, today)}
            onEditRow={openRow}
          />
        </>
      )}

      <JourneyMenu journey={journey} isOpen={openSheet?.type === 'menu'} onClose={closeSheet} />
      <StartSheet {...sheetProps} isOpen={rowId === START_ROW_ID} onChangeStart={openSetup} />
      <BufferSheet {...sheetProps} isOpen={rowId === BUFFER_ROW_ID} />
      <StepSheet {...sheetProps} stepId={rowId} onBookParking={bookParking} />
      <ParkingSheet {...sheetProps} isOpen={addKind === 'parking'} onBookParking={bookParking} />
      <CustomStepSheet {...sheetProps} isOpen={addKind === 'custom'} />
      <AddOutletSheet flightId={flightId} isOpen={addKind === 'outlet'} onClose={closeSheet} />
    </Screen>
  );
}
