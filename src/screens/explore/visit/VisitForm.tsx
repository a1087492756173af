import { useState } from 'react';

import type { Outlet } from '../../../api/generated';
import { Banner, Button, ListCard, ListRow, Stepper } from '../../../components';
import { canAddStep, type JourneyInputs } from '../../../domain/journey';
import { findOutletStep, findVisitRestriction, previewVisit } from '../../../domain/outlets';
import { useNow } from '../../../hooks/useNow';
import { formatTimeWithDay, MILLISECONDS_PER_MINUTE } from '../../../lib';
import { RESTRICTION_MESSAGES } from '../outletText';
import { useAddVisit } from './useAddVisit';
import { VisitEffect } from './VisitEffect';

const VISIT_STEP_MINUTES = 5;
const MAX_VISIT_MINUTES = 120;

interface VisitFormProps {
  outlet: Outlet;
  inputs: JourneyInputs;
  onDone: () => void;
}

/** Returns why `outlet` cannot be added to the journey, or null if it can. */
function describeRefusal(outlet: Outlet, inputs: JourneyInputs): string | null {
  const restriction = findVisitRestriction(outlet, inputs);
  if (restriction) return RESTRICTION_MESSAGES[restriction];

  const { itinerary } = inputs;
  const hasRoom = canAddStep(itinerary) || findOutletStep(itinerary.steps, outlet.id);
  return hasRoom ? null : 'Your journey is full. Remove a stop to add another.';
}

/** Takes the length of a visit and shows its effect on the journey before anything is saved. */
export function VisitForm({ outlet, inputs, onDone }: VisitFormProps) {
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const addVisit = useAddVisit(inputs.flight.id);
  const existingStep = findOutletStep(inputs.itinerary.steps, outlet.id);
  const [minutes, setMinutes] = useState(existingStep?.minutes ?? outlet.visitMinutes);

  const refusal = describeRefusal(outlet, inputs);
  if (refusal) {
    return (
      <>
        <Banner message={refusal} />
        <Button variant="secondary" label="OK" onPress={onDone} />
      </>
    );
  }

  const preview = previewVisit(inputs, outlet, minutes, now);
  const startTime = formatTimeWithDay(preview.startTime, now);
  const isRisky = preview.fit === 'tooLong' || !preview.isOpenThroughout;
  const addLabel = isRisky ? 'Add anyway' : `Add ${minutes} min`;

  return (
    <>
      <ListCard>
        <ListRow
          title="Time here"
          subtitle={`From about ${startTime}`}
          trailing={
            <Stepper
              label="time here"
              value={minutes}
              min={VISIT_STEP_MINUTES}
              max={Math.max(MAX_VISIT_MINUTES, outlet.visitMinutes)}
              step={VISIT_STEP_MINUTES}
              onChange={setMinutes}
            />
          }
        />
      </ListCard>
      {!preview.isOpenThroughout && (
        <Banner
          message={`${outlet.name} won’t be open for a ${minutes} min visit at ${startTime}.`}
        />
      )}
      <VisitEffect preview={preview} now={now} />
      <Button
        variant={isRisky ? 'secondary' : 'primary'}
        label={existingStep ? `Change to ${minutes} min` : addLabel}
        onPress={() => {
          addVisit(outlet, minutes);
          onDone();
        }}
      />
    </>
  );
}
