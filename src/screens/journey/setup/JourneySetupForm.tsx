import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import {
  Banner,
  Button,
  ConfirmSheet,
  FooterSummary,
  OptionSheet,
  Overline,
  Screen,
  ScreenHeader,
  type SheetOption,
} from '../../../components';
import {
  applySettings,
  type Deadline,
  type Journey,
  type JourneySettings,
} from '../../../domain/journey';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useServices } from '../../../hooks/useServices';
import { formatTimeWithDay } from '../../../lib';
import type { ItineraryEdit } from '../../../store/trips/tripsThunks';
import { useToday } from '../journeyHooks';
import { getLeaveByLabel } from '../journeyText';
import { ParkingSheet } from '../sheets/ParkingSheet';
import { StepSheet } from '../sheets/StepSheet';
import { useFlightSubtitle } from '../useFlightSubtitle';
import { AirportTimeCard } from './AirportTimeCard';
import { GettingThereCard } from './GettingThereCard';
import { StartPointField } from './StartPointField';
import { useJourneySetup, type SetupProblem } from './useJourneySetup';

const START_ERRORS: Partial<Record<SetupProblem, string>> = {
  startMissing: 'Enter your start address.',
  startNotFound: 'We couldn’t find that address.',
  startAmbiguous: 'Choose your address from the list.',
  startTooFar: 'That’s more than 400 km from the airport. Choose where you’ll start on the day.',
};

const OVERDUE_ADVICE: Record<Deadline, string> = {
  gate: 'Allow less time at the airport, or leave now.',
  bagDrop: 'Bag drop may close before you arrive. Leave now, or take carry-on only.',
  arrivalsHall: 'Leave now, and let them know you’re on your way.',
};

const BAG_OPTIONS: SheetOption<boolean>[] = [
  { value: true, icon: 'bag-suitcase-outline', label: 'Yes, I’m checking a bag' },
  { value: false, icon: 'bag-personal-outline', label: 'No, carry-on only' },
];

export function JourneySetupForm({ baseJourney }: { baseJourney: Journey }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const today = useToday();
  const subtitle = useFlightSubtitle(baseJourney.flight);
  const scrollRef = useRef<ScrollView>(null);
  const [editedStepId, setEditedStepId] = useState<string | null>(null);

  const flightId = baseJourney.flight.id;
  const setup = useJourneySetup(baseJourney, () =>
    guard.dispatchUnguarded(StackActions.popTo('Journey', { flightId })),
  );
  const guard = useDiscardGuard(setup.hasUnsavedEdits);

  const { journey, query, problem } = setup;
  const startError = (problem && START_ERRORS[problem]) ?? null;
  const hasStart = query === null && problem !== 'startTooFar';
  const hasLeaveBy = hasStart && journey.hasTravelTime;
  const hasParkingStep = journey.timeline.some(step => step.type === 'parking');
  const isLeaveByPast = useClockSelector((_state, now) => now > journey.leaveBy);
  const isOverdue = hasLeaveBy && isLeaveByPast && !journey.progress;
  const noun = journey.kind === 'pickup' ? 'pick-up' : 'journey';

  useEffect(() => {
    if (startError) scrollRef.current?.scrollTo({ y: 0 });
  }, [startError]);

  function changeSettings(settings: Partial<JourneySettings>) {
    setup.addEdit(itinerary => applySettings(itinerary, settings));
  }

  function bookParking() {
    setup.saveForBooking();
    navigation.navigate('ParkingBooking', { flightId });
  }

  const sheetProps = {
    journey,
    onBookParking: bookParking,
    onClose() {
      setEditedStepId(null);
      setup.dismissProblem();
    },
    onEdit(edit: ItineraryEdit) {
      const now = clock.now();
      if (problem === 'travel') void setup.save(itinerary => edit(itinerary, now));
      else setup.addEdit(itinerary => edit(itinerary, now));
    },
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={`Plan ${noun}`}
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <FooterSummary
          label={isOverdue ? 'time has passed' : getLeaveByLabel(journey.itinerary)}
          value={hasLeaveBy ? formatTimeWithDay(journey.leaveBy, today) : '—'}>
          <Button
            label={`Save ${noun}`}
            isLoading={setup.isSaving}
            onPress={() => void setup.save()}
          />
        </FooterSummary>
      }>
      <Overline>starting from</Overline>
      <StartPointField
        startPoint={journey.itinerary}
        query={query}
        error={startError}
        onChangeQuery={setup.changeQuery}
        onSelect={setup.selectStartPoint}
      />

      <Overline>getting there</Overline>
      <GettingThereCard
        journey={journey}
        travelStatus={hasStart ? setup.travelStatus : null}
        onChange={changeSettings}
        onEditStep={setEditedStepId}
        onBookParking={bookParking}
      />

      <Overline>time at the airport</Overline>
      <AirportTimeCard journey={journey} onChange={changeSettings} />
      {isOverdue && (
        <Banner message={`That leave-by time has passed. ${OVERDUE_ADVICE[journey.deadline]}`} />
      )}

      <StepSheet
        {...sheetProps}
        canMarkDone={false}
        stepId={problem === 'travel' ? 'travel' : editedStepId}
      />
      <ParkingSheet {...sheetProps} isOpen={editedStepId === 'parking' && !hasParkingStep} />
      <OptionSheet
        isOpen={problem === 'bag'}
        onClose={setup.dismissProblem}
        title="Checking a bag?"
        message="Bag drop closes early, even when a flight is delayed, so it can change when you leave."
        options={BAG_OPTIONS}
        onSelect={hasCheckedBag =>
          void setup.save(itinerary => applySettings(itinerary, { hasCheckedBag }))
        }
      />
      <ConfirmSheet
        isOpen={guard.isConfirming}
        onClose={guard.cancelDiscard}
        title="Leave without saving?"
        message={`Your changes to this ${noun} will be lost.`}
        confirmLabel="Discard changes"
        cancelLabel="Keep planning"
        isDestructive
        onConfirm={guard.confirmDiscard}
      />
    </Screen>
  );
}
