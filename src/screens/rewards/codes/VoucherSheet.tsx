import { Button, CodeTicket, Sheet, type DetailRowProps } from '../../../components';
import { getCodeState } from '../../../domain/rewards/codeState';
import { useNow } from '../../../hooks/useNow';
import { formatDateWithYear, formatNumber } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { selectRewards } from '../../../store/rewards/rewardsSelectors';
import { formatVoucherName } from '../rewardsText';
import { useRedemptionPolling } from './useRedemptionPolling';

const STATE_TEXT = {
  active: { overline: 'ready to spend', voidLabel: null, dateLabel: 'Expires' },
  redeemed: { overline: 'already spent', voidLabel: 'Redeemed', dateLabel: 'Redeemed on' },
  expired: { overline: 'no longer valid', voidLabel: 'Expired', dateLabel: 'Expired on' },
};

interface VoucherSheetProps {
  /** Null closes the sheet. */
  voucherId: string | null;
  /** Adds the remaining balance, for a voucher that was just issued. */
  hasBalance?: boolean;
  onClose: () => void;
}

export function VoucherSheet({ voucherId, hasBalance = false, onClose }: VoucherSheetProps) {
  const now = useNow();
  const rewards = useAppSelector(selectRewards);
  const voucher = rewards?.vouchers.find(({ id }) => id === voucherId);
  const state = voucher && getCodeState(voucher, now);
  useRedemptionPolling(state === 'active');

  if (!rewards || !voucher || !state) return <Sheet isOpen={false} onClose={onClose} title="" />;

  const { overline, voidLabel, dateLabel } = STATE_TEXT[state];
  const details: DetailRowProps[] = [
    { label: dateLabel, value: formatDateWithYear(voucher.redeemedAt ?? voucher.expiresAt) },
    { label: 'Points used', value: formatNumber(voucher.pointsCost) },
  ];
  if (hasBalance) {
    details.push({ label: 'Points left', value: formatNumber(rewards.pointsBalance) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={overline}
      title={`Your ${formatVoucherName(voucher.valueCents)}`}>
      <CodeTicket code={voucher.code} voidLabel={voidLabel} details={details} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
