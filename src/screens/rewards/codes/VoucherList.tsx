import type { Voucher } from '../../../api/generated';
import { ListCard, ListRow } from '../../../components';
import { getCodeState } from '../../../domain/rewards/codeState';
import { formatDateWithYear } from '../../../lib';
import { formatVoucherName, VOUCHER_ICON } from '../rewardsText';

const DATE_PREFIXES = { active: 'Expires', redeemed: 'Redeemed', expired: 'Expired' };

interface VoucherListProps {
  vouchers: Voucher[];
  now: Date;
  onVoucherPress: (voucherId: string) => void;
}

export function VoucherList({ vouchers, now, onVoucherPress }: VoucherListProps) {
  return (
    <ListCard>
      {vouchers.map(voucher => {
        const state = getCodeState(voucher, now);
        const date = formatDateWithYear(voucher.redeemedAt ?? voucher.expiresAt);
        return (
          <ListRow
            key={voucher.id}
            icon={VOUCHER_ICON}
            iconTone={state === 'active' ? 'primary' : 'neutral'}
            title={formatVoucherName(voucher.valueCents)}
            subtitle={`${DATE_PREFIXES[state]} ${date}`}
            onPress={() => onVoucherPress(voucher.id)}
          />
        );
      })}
    </ListCard>
  );
}
