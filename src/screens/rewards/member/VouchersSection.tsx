import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Voucher } from '../../../api/generated';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { getCodeState } from '../../../domain/rewards/codeState';
import { VoucherList } from '../codes/VoucherList';
import { VoucherSheet } from '../codes/VoucherSheet';
import { VOUCHER_ICON } from '../rewardsText';

const MINIMUM_ROW_COUNT = 2;

/** Lists every active voucher, then the latest past ones if that leaves the list short. */
export function VouchersSection({ vouchers, now }: { vouchers: Voucher[]; now: Date }) {
  const navigation = useNavigation();
  const [openVoucherId, setOpenVoucherId] = useState<string | null>(null);

  const activeVouchers = vouchers.filter(voucher => getCodeState(voucher, now) === 'active');
  const pastVouchers = vouchers.filter(voucher => !activeVouchers.includes(voucher));
  const rowCount = Math.max(activeVouchers.length, MINIMUM_ROW_COUNT);
  const showAllAction = { label: 'All vouchers', onPress: () => navigation.navigate('Vouchers') };

  return (
    <>
      <SectionHeader title="Vouchers" action={vouchers.length > 0 ? showAllAction : undefined} />
      {vouchers.length > 0 ? (
        <VoucherList
          vouchers={[...activeVouchers, ...pastVouchers].slice(0, rowCount)}
          now={now}
          onVoucherPress={setOpenVoucherId}
        />
      ) : (
        <ListCard>
          <ListRow
            icon={VOUCHER_ICON}
            iconTone="neutral"
            title="No vouchers yet"
            subtitle="See what your points can buy"
            onPress={() => navigation.navigate('Convert')}
          />
        </ListCard>
      )}
      <VoucherSheet voucherId={openVoucherId} onClose={() => setOpenVoucherId(null)} />
    </>
  );
}
