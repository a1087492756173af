import { useState } from 'react';

import { getErrorMessage, hasErrorCode, isUnreachableError } from '../../api/apiError';
import type { Rewards, VoucherDenomination } from '../../api/generated';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  DetailRow,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Tag,
} from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { formatCount, formatNumber } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRewards } from '../../store/rewards/rewardsSelectors';
import { convertPoints } from '../../store/rewards/rewardsThunks';
import { VoucherSheet } from './codes/VoucherSheet';
import { RewardsContent } from './RewardsContent';
import { formatVoucherName, VOUCHER_ICON } from './rewardsText';

function describeFailure(error: unknown): string {
  if (hasErrorCode(error, 'insufficient_points')) {
    return 'You no longer have enough points for this voucher.';
  }
  if (isUnreachableError(error)) {
    return 'We couldn’t confirm your voucher. Check your connection and try again: your points will only be taken once.';
  }
  return getErrorMessage(error);
}

function DenominationRow({
  denomination: { valueCents, pointsCost, pointsShortfall },
  onConvert,
}: {
  denomination: VoucherDenomination;
  onConvert: () => void;
}) {
  const name = formatVoucherName(valueCents);
  return (
    <ListRow
      icon={VOUCHER_ICON}
      iconTone={pointsShortfall > 0 ? 'neutral' : 'primary'}
      title={name}
      subtitle={formatCount(pointsCost, 'point')}
      trailing={
        pointsShortfall > 0 ? (
          <Tag tone="neutral" label={`${formatNumber(pointsShortfall)} more`} />
        ) : (
          <Button
            size="small"
            label="Convert"
            aria-label={`Convert to a ${name}`}
            onPress={onConvert}
          />
        )
      }
    />
  );
}

function Denominations({ rewards }: { rewards: Rewards }) {
  const dispatch = useAppDispatch();
  // The balance is captured with the choice: a refresh after a lost response already has the debit.
  const [choice, setChoice] = useState<(VoucherDenomination & { balance: number }) | null>(null);
  const [newVoucherId, setNewVoucherId] = useState<string | null>(null);
  const request = useRequest((valueCents: number) => dispatch(convertPoints(valueCents)));
  const validity = formatCount(rewards.voucherValidityMonths, 'month');

  function closeConfirmation() {
    setChoice(null);
    request.clearError();
  }

  async function confirmConversion(valueCents: number) {
    const voucher = await request.submit(valueCents);
    if (!voucher) return;
    setChoice(null);
    setNewVoucherId(voucher.id);
  }

  return (
    <>
      <ListCard>
        {rewards.denominations.map(denomination => (
          <DenominationRow
            key={denomination.valueCents}
            denomination={denomination}
            onConvert={() => setChoice({ ...denomination, balance: rewards.pointsBalance })}
          />
        ))}
      </ListCard>
      {rewards.denominations.every(({ pointsShortfall }) => pointsShortfall > 0) && (
        <Banner
          tone="info"
          message="To earn more, book parking in Godwit or show your member card when you pay."
        />
      )}
      <SectionHeader title="How vouchers work" />
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title="Spend it at the airport"
          subtitle="Show the code when you pay, even offline"
        />
        <ListRow
          icon="calendar-check-outline"
          title={`Valid for ${validity}`}
          subtitle="Used whole, in one purchase"
        />
        <ListRow
          icon="star-four-points-outline"
          title="Your tier is safe"
          subtitle="Converting never lowers tier points"
        />
      </ListCard>
      <ConfirmSheet
        isOpen={choice !== null}
        onClose={closeConfirmation}
        title={choice ? `Get a ${formatVoucherName(choice.valueCents)}?` : ''}
        message="A voucher can’t be turned back into points."
        confirmLabel={choice ? `Convert ${formatCount(choice.pointsCost, 'point')}` : ''}
        isLoading={request.isPending}
        error={request.error ? describeFailure(request.error) : null}
        onConfirm={() => choice && void confirmConversion(choice.valueCents)}>
        {choice && (
          <Card>
            <DetailRow label="Your points" value={formatNumber(choice.balance)} />
            <DetailRow
              label="After converting"
              value={formatNumber(choice.balance - choice.pointsCost)}
            />
            <DetailRow label="Valid for" value={validity} />
          </Card>
        )}
      </ConfirmSheet>
      <VoucherSheet hasBalance voucherId={newVoucherId} onClose={() => setNewVoucherId(null)} />
    </>
  );
}

export function ConvertScreen({ navigation }: RootScreenProps<'Convert'>) {
  const balance = useAppSelector(selectRewards)?.pointsBalance;
  const goBack = () => navigation.goBack();
  const subtitle = balance === undefined ? undefined : `balance ${formatNumber(balance)}`;

  return (
    <Screen header={<ScreenHeader title="Convert points" subtitle={subtitle} onBack={goBack} />}>
      <RewardsContent renderRewards={rewards => <Denominations rewards={rewards} />} />
    </Screen>
  );
}
