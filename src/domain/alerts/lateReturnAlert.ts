import type { Booking } from '../../api/generated';
import { formatTimeWithDay } from '../../lib';
import { createDeepLinkUrl } from '../deepLinks';
import type { OnceOnlyAlert } from './planNotifications';

/** The id includes the exit time, so a flight that outlasts an extended stay alerts again. */
export function createLateReturnAlert(booking: Booking, now: Date): OnceOnlyAlert | null {
  const { id, exitAt, returnFlight } = booking;
  if (!returnFlight) return null;
  const landingTime = formatTimeWithDay(returnFlight.landsAt, now);
  return {
    id: `late-return:${id}:${returnFlight.id}:${exitAt}`,
    title: `${returnFlight.flightIata} lands after your parking ends`,
    body: `It’s due at ${landingTime} and your exit time is ${formatTimeWithDay(exitAt, now)}. Tap to extend your stay.`,
    url: createDeepLinkUrl('booking', id),
    expiresAt: exitAt,
  };
}
