import type { Flight } from '../../api/generated';
import { getDisplayedTime } from '../../domain/flights';
import { formatTimeWithDay, isDeviceZoneDifferent, joinDetails } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { selectCodeshare } from '../../store/trips/tripsSelectors';
import { useToday } from './journeyHooks';

/** Returns "NZ101 · Sydney · 14:00", with "NZ101 / SQ4281" if the user searched for a codeshare. */
export function useFlightSubtitle(flight: Flight): string {
  const today = useToday();
  const codeshareIata = useAppSelector(state => selectCodeshare(state, flight.id));

  const numbers = codeshareIata ? `${flight.flightIata} / ${codeshareIata}` : flight.flightIata;
  const time = formatTimeWithDay(getDisplayedTime(flight).time, today);
  const zoneNote = isDeviceZoneDifferent(today) ? ' Auckland time' : '';
  return joinDetails(numbers, flight.otherAirportCity, `${time}${zoneNote}`);
}
