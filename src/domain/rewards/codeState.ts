import type { RewardCodeState, Voucher } from '../../api/generated';
import { toEpochMs } from '../../lib';

/** A stored code can pass `expiresAt` while the device is offline. */
export function getCodeState(
  { state, expiresAt }: Pick<Voucher, 'state' | 'expiresAt'>,
  now: Date,
): RewardCodeState {
  return state === 'active' && now.getTime() > toEpochMs(expiresAt) ? 'expired' : state;
}
