import { shallowEqual } from 'react-redux';

import type { Offer } from '../../api/generated';
import { useNow } from '../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentOffers } from '../../store/rewards/rewardsSelectors';

export function useCurrentOffers(): Offer[] {
  const now = useNow(MILLISECONDS_PER_MINUTE);
  return useAppSelector(state => selectCurrentOffers(state, now), shallowEqual);
}
