import type { FieldError } from '../http/problem.js';
import type { ProductKind } from './parking.dto.js';
import { calculateStayHours, HOURS_PER_DAY, MILLISECONDS_PER_HOUR, type Stay } from './pricing.js';

const MILLISECONDS_PER_MINUTE = 60_000;
const EXIT_SUGGESTION_STEP_MS = 15 * MILLISECONDS_PER_MINUTE;

export const PARKING_LIMITS = {
  minLeadHours: 2,
  maxStayDays: 30,
  cancellationNoticeHours: 24,
  holdMinutes: 15,
};

export function findStayErrors(stay: Stay, now: Date): FieldError[] {
  const { minLeadHours } = PARKING_LIMITS;
  const errors: FieldError[] = [];
  if (stay.entryAt.getTime() - now.getTime() < minLeadHours * MILLISECONDS_PER_HOUR) {
    const message = `Choose an entry time at least ${minLeadHours} hours from now.`;
    errors.push({ field: 'entryAt', message });
  }
  if (stay.exitAt <= stay.entryAt) {
    errors.push({ field: 'exitAt', message: 'Choose an exit time after your entry time.' });
  }
  return [...errors, ...findStayLengthErrors(stay)];
}

export function findExtensionErrors(stay: Stay, exitAt: Date): FieldError[] {
  if (exitAt <= stay.exitAt) {
    return [{ field: 'exitAt', message: 'Choose a time after your current exit time.' }];
  }
  return findStayLengthErrors({ entryAt: stay.entryAt, exitAt });
}

export function findPlateErrors(kind: ProductKind, plate: string | null): FieldError[] {
  if (kind !== 'valet' || plate !== null) return [];
  return [{ field: 'plate', message: 'Enter your licence plate so the valet can find your car.' }];
}

export function calculateCancellationDeadline(entryAt: Date): Date {
  const noticeMs = PARKING_LIMITS.cancellationNoticeHours * MILLISECONDS_PER_HOUR;
  return new Date(entryAt.getTime() - noticeMs);
}

export function calculateHoldExpiry(now: Date): Date {
  return new Date(now.getTime() + PARKING_LIMITS.holdMinutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the first quarter hour by which a traveller who lands at `landsAt` reaches the car. */
export function calculateSuggestedExit(landsAt: Date, minutesToCar: number): Date {
  const atCarMs = landsAt.getTime() + minutesToCar * MILLISECONDS_PER_MINUTE;
  return new Date(Math.ceil(atCarMs / EXIT_SUGGESTION_STEP_MS) * EXIT_SUGGESTION_STEP_MS);
}

function findStayLengthErrors(stay: Stay): FieldError[] {
  const { maxStayDays } = PARKING_LIMITS;
  if (calculateStayHours(stay) <= maxStayDays * HOURS_PER_DAY) return [];
  const message = `You can park for up to ${maxStayDays} days. Choose an earlier exit.`;
  return [{ field: 'exitAt', message }];
}
