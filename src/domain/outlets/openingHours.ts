import type { OpeningInterval, Outlet } from '../../api/generated';
import {
  addDaysToDateKey,
  getDateKey,
  getWallTime,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  resolveWallTime,
  type DateKey,
} from '../../lib';

const CLOSING_SOON_MINUTES = 30;
const DAYS_PER_WEEK = 7;

type Schedule = Pick<Outlet, 'hours' | 'isTemporarilyClosed'>;

interface OpenPeriod {
  opensAt: Date;
  closesAt: Date;
}

export type OpeningStatus =
  | { kind: 'open' | 'closingSoon' | 'openAllDay'; isOpen: true; closesAt: Date }
  | { kind: 'opensLater'; isOpen: false; opensAt: Date }
  | { kind: 'temporarilyClosed' | 'noHours'; isOpen: false };

/** Returns the Auckland weekday of `instant`: 1 (Monday) to 7 (Sunday). */
export function getIsoWeekday(instant: Date): number {
  return getWallTime(instant).weekday || DAYS_PER_WEEK;
}

export function listDayIntervals(hours: OpeningInterval[], weekday: number): OpeningInterval[] {
  return hours
    .filter(interval => interval.weekday === weekday)
    .sort((first, second) => (first.opens < second.opens ? -1 : 1));
}

/** A `clockTime` that daylight saving skips resolves to 03:00, when the clocks pass it. */
function resolveClockTime(dateKey: DateKey, clockTime: string): Date {
  const [year = 0, month = 0, day = 0] = dateKey.split('-').map(Number);
  const [hour = 0, minute = 0] = clockTime.split(':').map(Number);
  return (
    resolveWallTime({ year, month, day, hour, minute }) ??
    resolveClockTime(dateKey, `${hour + 1}:00`)
  );
}

/**
 * Returns the current or next period within a week of `instant`, with adjoining intervals merged. It
 * stops merging once the period ends over a day after `instant`.
 */
function findOpenPeriod(hours: OpeningInterval[], instant: Date): OpenPeriod | undefined {
  const today = getDateKey(instant);
  let period: OpenPeriod | undefined;

  for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK; dayOffset += 1) {
    const dateKey = addDaysToDateKey(today, dayOffset);
    const weekday = new Date(dateKey).getUTCDay() || DAYS_PER_WEEK;

    for (const { opens, closes } of listDayIntervals(hours, weekday)) {
      const opensAt = resolveClockTime(dateKey, opens);
      if (period && opensAt > period.closesAt) return period;

      const closingDateKey = closes > opens ? dateKey : addDaysToDateKey(dateKey, 1);
      const closesAt = resolveClockTime(closingDateKey, closes);
      if (closesAt <= (period?.closesAt ?? instant)) continue;

      period = { opensAt: period?.opensAt ?? opensAt, closesAt };
      if (closesAt.getTime() - instant.getTime() >= MILLISECONDS_PER_DAY) return period;
    }
  }
  return period;
}

export function getOpeningStatus(schedule: Schedule, instant: Date): OpeningStatus {
  if (schedule.isTemporarilyClosed) return { kind: 'temporarilyClosed', isOpen: false };

  const period = findOpenPeriod(schedule.hours, instant);
  if (!period) return { kind: 'noHours', isOpen: false };

  const { opensAt, closesAt } = period;
  if (opensAt > instant) return { kind: 'opensLater', isOpen: false, opensAt };

  const remainingMs = closesAt.getTime() - instant.getTime();
  if (remainingMs >= MILLISECONDS_PER_DAY) return { kind: 'openAllDay', isOpen: true, closesAt };
  const isClosingSoon = remainingMs <= CLOSING_SOON_MINUTES * MILLISECONDS_PER_MINUTE;
  return { kind: isClosingSoon ? 'closingSoon' : 'open', isOpen: true, closesAt };
}

export function isOpenBetween(schedule: Schedule, startTime: Date, endTime: Date): boolean {
  const status = getOpeningStatus(schedule, startTime);
  return status.isOpen && status.closesAt >= endTime;
}
