import { useState } from 'react';

import type { Outlet } from '../../api/generated';
import { Button, ListCard, ListRow, SearchField, Sheet, Tag, Text } from '../../components';
import { calculateFreeTime, calculateJourney, type JourneyInputs } from '../../domain/journey';
import {
  createListings,
  filterListings,
  findOutletStep,
  findVisitRestriction,
  NO_FILTERS,
} from '../../domain/outlets';
import { useNow } from '../../hooks/useNow';
import { formatTimeWithDay, joinDetails, MILLISECONDS_PER_MINUTE } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { selectOutlets } from '../../store/outlets/outletsSelectors';
import { selectSavedOrTypicalInputs } from '../../store/trips/journeySelectors';
import { OutletTile } from './artwork/OutletTile';
import { NoOutlets } from './list/NoOutlets';
import { describePosition } from './outletText';
import { VisitForm } from './visit/VisitForm';

interface OutletPickerProps {
  inputs: JourneyInputs;
  onSelect: (outlet: Outlet) => void;
}

/** Lists the outlets that this trip can reach, with those open at the time first. */
function OutletPicker({ inputs, onSelect }: OutletPickerProps) {
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const outlets = useAppSelector(selectOutlets);
  const [query, setQuery] = useState('');

  const { passTime } = calculateFreeTime(calculateJourney(inputs, now), now);
  const reachableOutlets = outlets
    .filter(outlet => findVisitRestriction(outlet, inputs) === null)
    .sort((first, second) => Number(second.airside) - Number(first.airside));
  const listings = filterListings(createListings(reachableOutlets, passTime), {
    ...NO_FILTERS,
    query,
  });

  function renderTag(outlet: Outlet, isOpen: boolean) {
    if (findOutletStep(inputs.itinerary.steps, outlet.id)) {
      return <Tag icon="check" label="Added" />;
    }
    if (!isOpen) return <Tag tone="neutral" label="Closed then" />;
    return <Text variant="metadata">{outlet.visitMinutes} min</Text>;
  }

  return (
    <>
      <Text variant="caption" align="center">
        You’ll be passing at about {formatTimeWithDay(passTime, now)}.
      </Text>
      <SearchField
        label="Search outlets"
        placeholder="Coffee, gifts, pharmacy…"
        value={query}
        onChangeText={setQuery}
      />
      {listings.length === 0 ? (
        <NoOutlets onClearFilters={() => setQuery('')} />
      ) : (
        <ListCard>
          {listings.map(({ outlet, status }) => (
            <ListRow
              key={outlet.id}
              leading={<OutletTile outlet={outlet} />}
              title={outlet.name}
              subtitle={joinDetails(outlet.specialty, describePosition(outlet).toLowerCase())}
              trailing={renderTag(outlet, status.isOpen)}
              onPress={() => onSelect(outlet)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

interface AddOutletSheetProps {
  flightId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Journey's way to add an outlet: choose one, then its minutes. */
export function AddOutletSheet({ flightId, isOpen, onClose }: AddOutletSheetProps) {
  const inputs = useAppSelector(state => selectSavedOrTypicalInputs(state, flightId));
  const [outlet, setOutlet] = useState<Outlet | null>(null);
  if (!inputs) return null;

  function close() {
    setOutlet(null);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={close} title={outlet?.name ?? 'Shop or eat'}>
      {outlet ? (
        <>
          <VisitForm outlet={outlet} inputs={inputs} onDone={close} />
          <Button variant="text" label="Choose another" onPress={() => setOutlet(null)} />
        </>
      ) : (
        <OutletPicker inputs={inputs} onSelect={setOutlet} />
      )}
    </Sheet>
  );
}
