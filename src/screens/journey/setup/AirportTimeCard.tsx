import { ListCard, ListRow, Stepper } from '../../../components';
import { MAX_BUFFER_MINUTES, type Journey, type JourneySettings } from '../../../domain/journey';

const MAX_SHOPPING_DINING_MINUTES = 120;

interface AirportTimeCardProps {
  journey: Journey;
  onChange: (settings: Partial<JourneySettings>) => void;
}

export function AirportTimeCard({ journey: { itinerary, kind }, onChange }: AirportTimeCardProps) {
  return (
    <ListCard>
      {kind === 'departure' && (
        <ListRow
          title="Shopping and dining"
          subtitle="After security"
          trailing={
            <Stepper
              label="shopping and dining"
              value={itinerary.shoppingDiningMin}
              min={0}
              max={Math.max(MAX_SHOPPING_DINING_MINUTES, itinerary.shoppingDiningMin)}
              step={15}
              onChange={shoppingDiningMin => onChange({ shoppingDiningMin })}
            />
          }
        />
      )}
      <ListRow
        title="Buffer"
        subtitle="For the unexpected"
        trailing={
          <Stepper
            label="buffer"
            value={itinerary.bufferMin}
            min={0}
            max={MAX_BUFFER_MINUTES}
            step={5}
            onChange={bufferMin => onChange({ bufferMin })}
          />
        }
      />
    </ListCard>
  );
}
