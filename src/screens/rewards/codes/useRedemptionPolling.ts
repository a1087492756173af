import { useEffect } from 'react';

import { selectIsForeground, selectIsOnline } from '../../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { refreshRewards } from '../../../store/rewards/rewardsThunks';

const POLL_INTERVAL_MS = 5000;

/** Refreshes while an active code is on screen, so that the member sees staff redeem it. */
export function useRedemptionPolling(isCodeShown: boolean): void {
  const dispatch = useAppDispatch();
  const canPoll = useAppSelector(state => selectIsForeground(state) && selectIsOnline(state));

  useEffect(() => {
    if (!isCodeShown || !canPoll) return undefined;
    const timer = setInterval(() => void dispatch(refreshRewards()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isCodeShown, canPoll]);
}
