import { useNavigation } from '@react-navigation/native';

import { IconButton, Screen, ScreenHeader, SectionHeader, Shimmer } from '../../components';
import { useNow } from '../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE } from '../../lib';
import { formatMemberNumber } from '../../lib/formatMemberNumber';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshOffers, refreshRewards } from '../../store/rewards/rewardsThunks';
import { selectCurrentUser } from '../../store/session/sessionSelectors';
import { radii } from '../../theme';
import { BenefitsSection } from './member/BenefitsSection';
import { MemberCardButton } from './member/MemberCardButton';
import { OffersSection } from './member/OffersSection';
import { TierCard } from './member/TierCard';
import { VouchersSection } from './member/VouchersSection';
import { RewardsContent } from './RewardsContent';

/** The height of `TierCard` at 100% text size. */
const TIER_CARD_HEIGHT = 237;

export function RewardsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const refresh = () => Promise.all([dispatch(refreshRewards()), dispatch(refreshOffers())]);

  const memberActions = user && (
    <>
      <IconButton
        icon="history"
        label="Points history"
        onPress={() => navigation.navigate('PointsHistory')}
      />
      <MemberCardButton user={user} />
    </>
  );
  const subtitle = user ? `member ${formatMemberNumber(user.memberNumber)}` : 'free to join';

  return (
    <Screen
      header={<ScreenHeader title="Rewards" subtitle={subtitle} trailing={memberActions} />}
      onRefresh={user ? refresh : undefined}>
      <RewardsContent
        loadingHeader={
          <>
            <Shimmer height={TIER_CARD_HEIGHT} radius={radii.hero} />
            <SectionHeader title="Your benefits" />
          </>
        }
        renderRewards={rewards => (
          <>
            <TierCard rewards={rewards} onConvert={() => navigation.navigate('Convert')} />
            <BenefitsSection rewards={rewards} now={now} />
            <VouchersSection vouchers={rewards.vouchers} now={now} />
            <OffersSection />
          </>
        )}
      />
    </Screen>
  );
}
