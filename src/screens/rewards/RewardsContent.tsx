import type { ReactNode } from 'react';

import type { Rewards } from '../../api/generated';
import { ErrorState, SkeletonRows } from '../../components';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasRewardsRefreshFailed,
  selectRewards,
  selectRewardsFetchedAt,
} from '../../store/rewards/rewardsSelectors';
import { refreshRewards } from '../../store/rewards/rewardsThunks';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';
import { SavedDataBanner } from '../explore/SavedDataBanner';
import { GuestPrompt } from './GuestPrompt';

interface RewardsContentProps {
  /** Shown above the shimmering rows while loading. */
  loadingHeader?: ReactNode;
  renderRewards: (rewards: Rewards) => ReactNode;
}

/** Selects the time of the last refresh itself, so that a refresh does not re-render the screen. */
function StaleRewardsBanner({ onRetry }: { onRetry: () => Promise<unknown> }) {
  const fetchedAt = useAppSelector(selectRewardsFetchedAt);
  const hasFailed = useAppSelector(selectHasRewardsRefreshFailed);
  return <SavedDataBanner fetchedAt={fetchedAt} hasRefreshFailed={hasFailed} onRetry={onRetry} />;
}

/** Renders the stored rewards and refreshes them on focus, or the guest, loading or error state. */
export function RewardsContent({ loadingHeader, renderRewards }: RewardsContentProps) {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const rewards = useAppSelector(selectRewards);
  const hasRefreshFailed = useAppSelector(selectHasRewardsRefreshFailed);
  const retry = () => dispatch(refreshRewards());
  useRefreshOnFocus(refreshRewards);

  if (!isSignedIn) return <GuestPrompt />;
  if (rewards) {
    return (
      <>
        <StaleRewardsBanner onRetry={retry} />
        {renderRewards(rewards)}
      </>
    );
  }
  if (hasRefreshFailed) {
    return <ErrorState title="We couldn’t load your rewards" onRetry={() => void retry()} />;
  }
  return (
    <>
      {loadingHeader}
      <SkeletonRows label="Loading rewards" rowCount={3} />
    </>
  );
}
