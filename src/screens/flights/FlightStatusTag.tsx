import type { Flight } from '../../api/generated';
import { Tag } from '../../components';
import { getFlightStatusDisplay } from '../../domain/flights';
import { useNow } from '../../hooks/useNow';
import { MILLISECONDS_PER_HOUR } from '../../lib';

interface FlightStatusTagProps {
  flight: Flight;
  /** Adds the size of a delay: "Delayed 30 min". */
  isDetailed?: boolean;
}

export function FlightStatusTag({ flight, isDetailed = false }: FlightStatusTagProps) {
  const now = useNow(MILLISECONDS_PER_HOUR);
  const { label, detailedLabel, tone } = getFlightStatusDisplay(flight, now);
  return <Tag label={isDetailed ? detailedLabel : label} tone={tone} />;
}
