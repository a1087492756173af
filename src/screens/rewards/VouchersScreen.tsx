import { useState } from 'react';

import type { RewardCodeState } from '../../api/generated';
import { EmptyState, Screen, ScreenHeader, SegmentedControl } from '../../components';
import { getCodeState } from '../../domain/rewards/codeState';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { refreshRewards } from '../../store/rewards/rewardsThunks';
import { VoucherList } from './codes/VoucherList';
import { VoucherSheet } from './codes/VoucherSheet';
import { RewardsContent } from './RewardsContent';
import { VOUCHER_ICON } from './rewardsText';

const STATE_OPTIONS: { value: RewardCodeState; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'redeemed', label: 'Redeemed' },
  { value: 'expired', label: 'Expired' },
];

const EMPTY_TEXT = {
  active: { title: 'No active vouchers', message: 'Convert points to get one.' },
  redeemed: { title: 'None spent yet', message: 'Vouchers move here once you’ve spent them.' },
  expired: { title: 'None expired', message: 'You haven’t let a voucher go to waste.' },
};

export function VouchersScreen({ navigation }: RootScreenProps<'Vouchers'>) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const [shownState, setShownState] = useState<RewardCodeState>('active');
  const [openVoucherId, setOpenVoucherId] = useState<string | null>(null);
  const convertAction = { label: 'Convert points', onPress: () => navigation.navigate('Convert') };

  return (
    <Screen
      header={
        <ScreenHeader
          title="Vouchers"
          subtitle="saved on this phone"
          onBack={() => navigation.goBack()}
        />
      }
      onRefresh={() => dispatch(refreshRewards())}>
      <RewardsContent
        renderRewards={rewards => {
          const vouchers = rewards.vouchers.filter(
            voucher => getCodeState(voucher, now) === shownState,
          );
          return (
            <>
              <SegmentedControl
                label="Vouchers to show"
                options={STATE_OPTIONS}
                value={shownState}
                onChange={setShownState}
              />
              {vouchers.length > 0 ? (
                <VoucherList vouchers={vouchers} now={now} onVoucherPress={setOpenVoucherId} />
              ) : (
                <EmptyState
                  icon={VOUCHER_ICON}
                  action={shownState === 'active' ? convertAction : undefined}
                  {...EMPTY_TEXT[shownState]}
                />
              )}
            </>
          );
        }}
      />
      <VoucherSheet voucherId={openVoucherId} onClose={() => setOpenVoucherId(null)} />
    </Screen>
  );
}
