import { toAirportDateTime } from '../lib/airport-time.js';
import { generateCode } from '../lib/codes.js';
import type { RewardCodeState } from './rewards.dto.js';

const CODE_GROUP_COUNT = 3;

/** The columns that vouchers and benefit passes share. */
interface RewardCodeRow {
  id: string;
  code: string;
  createdAt: Date;
  expiresAt: Date;
  redeemedAt: Date | null;
}

/** Returns a new code that is valid to the end of the Auckland day `validityMonths` after `now`. */
export function issueRewardCode(now: Date, validityMonths: number) {
  const nextDayStart = toAirportDateTime(now)
    .add({ months: validityMonths })
    .add({ days: 1 })
    .startOfDay();
  return {
    code: generateCode(CODE_GROUP_COUNT),
    createdAt: now,
    expiresAt: new Date(nextDayStart.epochMilliseconds - 1),
  };
}

function getRewardCodeState({ expiresAt, redeemedAt }: RewardCodeRow, now: Date): RewardCodeState {
  if (redeemedAt) return 'redeemed';
  return now > expiresAt ? 'expired' : 'active';
}

export function toRewardCode(row: RewardCodeRow, now: Date) {
  return {
    id: row.id,
    code: row.code,
    state: getRewardCodeState(row, now),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    redeemedAt: row.redeemedAt?.toISOString() ?? null,
  };
}
