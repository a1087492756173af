import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button, IconButton, ListCard, ListRow, SectionHeader } from '../../components';
import { removeStep, type Journey } from '../../domain/journey';
import {
  calculateAssistantAdvice,
  type AssistantAdvice,
  type OutletSuggestion,
} from '../../domain/outlets';
import { useNow } from '../../hooks/useNow';
import { formatDuration, joinDetails, MILLISECONDS_PER_MINUTE } from '../../lib';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOutlets } from '../../store/outlets/outletsSelectors';
import { selectSavedOrTypicalInputs } from '../../store/trips/journeySelectors';
import { selectItinerary } from '../../store/trips/tripsSelectors';
import { editItinerary } from '../../store/trips/tripsThunks';
import { useIsCompactLayout } from '../../theme';
import { OutletTile } from './artwork/OutletTile';
import { describePosition } from './outletText';
import { useAddVisit } from './visit/useAddVisit';

function describeHeading({ kind, flight }: Journey): string {
  if (kind === 'pickup') return 'While you wait';
  return flight.gate ? `On your way to gate ${flight.gate}` : 'On your way to the gate';
}

function describeSuggestion({ outlet, earlierByMinutes }: OutletSuggestion): string {
  if (earlierByMinutes > 0) return `If you leave ${formatDuration(earlierByMinutes)} earlier`;
  const summary = outlet.nearestGate === null ? outlet.specialty : describePosition(outlet);
  return joinDetails(summary, `${outlet.visitMinutes} min`);
}

function AddButton({ outletName, onPress }: { outletName: string; onPress: () => void }) {
  const name = `Add ${outletName}`;
  return useIsCompactLayout() ? (
    <IconButton variant="tonal" icon="plus" label={name} onPress={onPress} />
  ) : (
    <Button
      variant="tonal"
      size="small"
      icon="plus"
      label="Add"
      aria-label={name}
      onPress={onPress}
    />
  );
}

function NoSuggestionsRow({ advice }: { advice: AssistantAdvice }) {
  const navigation = useNavigation();
  const { journey, freeMinutes, canLeaveEarlier } = advice;
  if (freeMinutes === 0 && canLeaveEarlier) {
    return (
      <ListRow
        icon="clock-plus-outline"
        iconTone="neutral"
        title="No time set aside for a stop"
        subtitle="Make some in your plan"
        onPress={() => navigation.navigate('JourneySetup', { flightId: journey.flight.id })}
      />
    );
  }
  if (freeMinutes === 0) {
    const destination = journey.kind === 'pickup' ? 'the arrivals hall' : 'your gate';
    return (
      <ListRow
        icon="timer-sand-complete"
        iconTone="warning"
        title="No time left for a stop"
        subtitle={`Go straight to ${destination}`}
      />
    );
  }
  return (
    <ListRow
      icon="storefront-outline"
      iconTone="neutral"
      title="Nothing open fits that time"
      subtitle="See every shop and eatery"
      onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
    />
  );
}

/** Renders nothing outside the six hours before the flight, or for an arrival with no pick-up. */
export function DayOfAssistant({ flightId }: { flightId: string }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const addVisit = useAddVisit(flightId);
  const outlets = useAppSelector(selectOutlets);
  const inputs = useAppSelector(state => selectSavedOrTypicalInputs(state, flightId));
  const hasItinerary = useAppSelector(state => selectItinerary(state, flightId) !== undefined);
  const advice = useMemo(
    () => inputs && calculateAssistantAdvice(outlets, inputs, now),
    [outlets, inputs, now],
  );
  if (!advice || outlets.length === 0) return null;

  const { journey, freeMinutes, plannedVisits, suggestions } = advice;
  if (journey.kind === 'pickup' && !hasItinerary) return null;
  const openOutlet = (outletId: string) =>
    navigation.navigate('OutletDetail', { outletId, flightId });

  return (
    <>
      <SectionHeader
        title={describeHeading(journey)}
        note={freeMinutes > 0 ? `${formatDuration(freeMinutes)} free` : undefined}
      />
      <ListCard>
        {plannedVisits.map(({ outlet, step }) => (
          <ListRow
            key={outlet.id}
            leading={<OutletTile outlet={outlet} />}
            title={outlet.name}
            subtitle={joinDetails('Added', `${step.minutes} min`)}
            subtitleColor="primary"
            onPress={() => openOutlet(outlet.id)}
            action={
              <IconButton
                variant="muted"
                icon="close"
                label={`Remove ${outlet.name}`}
                onPress={() =>
                  dispatch(editItinerary(flightId, itinerary => removeStep(itinerary, step.id)))
                }
              />
            }
          />
        ))}
        {suggestions.map(({ outlet, earlierByMinutes }) => (
          <ListRow
            key={outlet.id}
            leading={<OutletTile outlet={outlet} />}
            title={outlet.name}
            subtitle={describeSuggestion({ outlet, earlierByMinutes })}
            subtitleColor={earlierByMinutes > 0 ? 'warning' : undefined}
            onPress={() => openOutlet(outlet.id)}
            action={<AddButton outletName={outlet.name} onPress={() => addVisit(outlet)} />}
          />
        ))}
        {suggestions.length === 0 && plannedVisits.length === 0 && (
          <NoSuggestionsRow advice={advice} />
        )}
      </ListCard>
    </>
  );
}
