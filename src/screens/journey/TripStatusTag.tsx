import type { Trip } from '../../domain/journey';
import { FlightStatusTag } from '../flights/FlightStatusTag';

export function TripStatusTag({ flight, journey }: Trip) {
  // Beside the user's own progress, the flight's "On time" would appear to describe the user.
  if (journey?.progress && flight.status === 'scheduled') return null;
  return <FlightStatusTag isDetailed flight={flight} />;
}
