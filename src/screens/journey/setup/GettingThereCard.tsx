import { Button, ListCard, ListRow, SegmentedControl, Text } from '../../../components';
import {
  calculateBagDropCutoff,
  findFlightTerminal,
  findStepByType,
  getMovementTime,
  type Journey,
  type JourneySettings,
  type TravelMode,
} from '../../../domain/journey';
import { formatDuration, formatTimeWithDay, joinDetails } from '../../../lib';
import { selectTerminals } from '../../../store/airport/airportSelectors';
import { useAppSelector } from '../../../store/hooks';
import { useToday } from '../journeyHooks';
import { getStepSource, TRAVEL_MODE_ICONS } from '../journeyText';
import { BagQuestionRow } from './BagQuestionRow';
import type { TravelLookupStatus } from './useTravelLookup';

const MODES: TravelMode[] = ['drive', 'dropoff', 'transit'];

interface GettingThereCardProps {
  journey: Journey;
  /** Null while there is no usable start point. */
  travelStatus: TravelLookupStatus | null;
  onChange: (settings: Partial<JourneySettings>) => void;
  onEditStep: (stepId: string) => void;
  onBookParking: () => void;
}

export function GettingThereCard({
  journey,
  travelStatus,
  onChange,
  onEditStep,
  onBookParking,
}: GettingThereCardProps) {
  const today = useToday();
  const { itinerary, flight, booking, timeline } = journey;
  const terminal = findFlightTerminal(useAppSelector(selectTerminals), flight);
  const travelStep = findStepByType(timeline, 'travel');
  const parkingStep = findStepByType(timeline, 'parking');
  const travelSource = travelStep && getStepSource(travelStep, journey, today);
  const isTravelLoading = travelStatus === 'loading' && !journey.hasTravelTime;

  const modeLabels: Record<TravelMode, string> = {
    drive: 'Drive',
    dropoff: journey.kind === 'pickup' ? 'Kerbside' : 'Drop-off',
    transit: 'Public transport',
  };

  return (
    <>
      <SegmentedControl
        label="Travel mode"
        options={MODES.map(value => ({
          value,
          label: modeLabels[value],
          icon: TRAVEL_MODE_ICONS[value],
        }))}
        value={itinerary.mode}
        onChange={mode => onChange({ mode })}
      />
      <ListCard>
        {travelStatus && travelStep && (
          <ListRow
            icon="clock-outline"
            title="Travel time"
            subtitle={isTravelLoading ? 'Checking traffic…' : travelSource?.text}
            subtitleColor={isTravelLoading ? undefined : travelSource?.color}
            trailing={
              journey.hasTravelTime && (
                <Text variant="timeSmall">{formatDuration(travelStep.minutes)}</Text>
              )
            }
            hasChevron
            onPress={() => onEditStep(travelStep.id)}
          />
        )}
        {(itinerary.mode === 'drive' || booking) && (
          <ListRow
            icon="parking"
            title="Parking"
            subtitle={
              parkingStep
                ? joinDetails(
                    booking?.productName,
                    `${formatDuration(parkingStep.minutes)} transfer`,
                  )
                : 'None yet'
            }
            onPress={() => onEditStep('parking')}
            action={
              !booking && (
                <Button
                  variant="tonal"
                  size="small"
                  label="Book"
                  aria-label="Book parking"
                  onPress={onBookParking}
                />
              )
            }
          />
        )}
        {journey.kind === 'departure' && terminal && (
          <BagQuestionRow
            subtitle={`Closes at ${formatTimeWithDay(calculateBagDropCutoff(terminal, flight), getMovementTime(flight))}`}
            value={itinerary.hasCheckedBag}
            onChange={hasCheckedBag => onChange({ hasCheckedBag })}
          />
        )}
      </ListCard>
    </>
  );
}
