import type { OpeningInterval, Outlet, TerminalCode } from '../../api/generated';
import type { OpeningStatus, VisitRestriction } from '../../domain/outlets';
import { formatTime, formatTimeWithDay, MILLISECONDS_PER_HOUR } from '../../lib';
import type { Tone } from '../../theme';

/** An opening this near is shown without its day: "Opens 04:00" at 23:00. */
const UNAMBIGUOUS_OPENING_HOURS = 12;

export const TERMINAL_NAMES: Record<TerminalCode, string> = { I: 'International', D: 'Domestic' };

export const RESTRICTION_MESSAGES: Record<VisitRestriction, string> = {
  temporarilyClosed: 'This outlet is temporarily closed.',
  otherTerminal: 'This outlet isn’t in your flight’s terminal.',
  afterSecurity: 'This outlet is after security, which you won’t pass through on this trip.',
  beforeSecurity: 'This outlet is before security, which you’ve already passed through.',
  internationalOnly: 'Duty-free and tax-free shopping is for international departures only.',
};

export function describeArea(airside: boolean): string {
  return airside ? 'After security' : 'Before security';
}

/** Returns "Near gate 10", or the area for an outlet with no gate nearby. */
export function describePosition({ nearestGate, airside }: Outlet): string {
  return nearestGate === null ? describeArea(airside) : `Near gate ${nearestGate}`;
}

export function describeStatus(status: OpeningStatus, now: Date): { label: string; tone: Tone } {
  switch (status.kind) {
    case 'open':
      return { label: 'Open', tone: 'primary' };
    case 'openAllDay':
      return { label: '24 hours', tone: 'primary' };
    case 'closingSoon':
      return { label: `Closes ${formatTime(status.closesAt)}`, tone: 'warning' };
    case 'opensLater': {
      const waitHours = (status.opensAt.getTime() - now.getTime()) / MILLISECONDS_PER_HOUR;
      const reference = waitHours <= UNAMBIGUOUS_OPENING_HOURS ? status.opensAt : now;
      return { label: `Opens ${formatTimeWithDay(status.opensAt, reference)}`, tone: 'neutral' };
    }
    case 'temporarilyClosed':
      return { label: 'Closed for now', tone: 'error' };
    case 'noHours':
      return { label: 'Closed', tone: 'neutral' };
  }
}

export function describeDayHours(intervals: OpeningInterval[]): string {
  const spans = intervals.map(({ opens, closes }) =>
    opens === '00:00' && closes === '00:00' ? '24 hours' : `${opens}–${closes}`,
  );
  return spans.join(', ') || 'Closed';
}
