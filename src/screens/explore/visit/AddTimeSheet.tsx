import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Flight, Outlet } from '../../../api/generated';
import { Button, Chip, ChipRow, Sheet } from '../../../components';
import { getMovementTime } from '../../../domain/journey';
import { findVisitRestriction } from '../../../domain/outlets';
import { useNow } from '../../../hooks/useNow';
import {
  formatTimeWithDay,
  isDeviceZoneDifferent,
  joinDetails,
  MILLISECONDS_PER_MINUTE,
} from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { selectUpcomingTripInputs } from '../../../store/outlets/visitSelectors';
import { VisitForm } from './VisitForm';

interface AddTimeSheetProps {
  outlet: Outlet;
  /** Selected first, if it is upcoming. */
  preferredFlightId?: string;
  isOpen: boolean;
  onClose: () => void;
  onFindFlight: () => void;
}

function describeFlight(flight: Flight, now: Date): string {
  return joinDetails(flight.flightIata, formatTimeWithDay(getMovementTime(flight), now));
}

/** Adds time at one outlet to one of the user's upcoming trips. */
export function AddTimeSheet({
  outlet,
  preferredFlightId,
  onFindFlight,
  ...sheetProps
}: AddTimeSheetProps) {
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const trips = useAppSelector(state => selectUpcomingTripInputs(state, now), shallowEqual);
  const [chosenFlightId, setChosenFlightId] = useState(preferredFlightId);
  const inputs =
    trips.find(({ flight }) => flight.id === chosenFlightId) ??
    trips.find(trip => findVisitRestriction(outlet, trip) === null) ??
    trips[0];

  if (!inputs) {
    return (
      <Sheet
        {...sheetProps}
        title="Follow a flight first"
        message={`Then you can add time at ${outlet.name} and see when to leave.`}>
        <Button icon="magnify" label="Find my flight" onPress={onFindFlight} />
      </Sheet>
    );
  }

  const overline = joinDetails(
    describeFlight(inputs.flight, now),
    isDeviceZoneDifferent(now) && 'Auckland time',
  );
  return (
    <Sheet {...sheetProps} overline={overline} title={outlet.name}>
      {trips.length > 1 && (
        <ChipRow>
          {trips.map(({ flight }) => (
            <Chip
              key={flight.id}
              role="radio"
              label={describeFlight(flight, now)}
              isSelected={flight.id === inputs.flight.id}
              onPress={() => setChosenFlightId(flight.id)}
            />
          ))}
        </ChipRow>
      )}
      <VisitForm
        key={inputs.flight.id}
        outlet={outlet}
        inputs={inputs}
        onDone={sheetProps.onClose}
      />
    </Sheet>
  );
}
