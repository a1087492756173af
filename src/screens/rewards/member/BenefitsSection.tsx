import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../../api/apiError';
import type { BenefitPass, MemberBenefit, Rewards } from '../../../api/generated';
import { Button, ConfirmSheet, ListCard, ListRow, SectionHeader, Tag } from '../../../components';
import { getCodeState } from '../../../domain/rewards/codeState';
import { useRequest } from '../../../hooks/useRequest';
import { formatDateWithYear } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { issueBenefitPass } from '../../../store/rewards/rewardsThunks';
import { BenefitPassSheet } from '../codes/BenefitPassSheet';
import { getBenefitIcon } from '../rewardsText';

function describeFailure(error: unknown): string {
  if (hasErrorCode(error, 'benefit_used_up')) return 'You’ve used all of these for this year.';
  if (hasErrorCode(error, 'not_found')) return 'This benefit is no longer part of your tier.';
  return getErrorMessage(error);
}

function countRemainingUses({ usesPerYear, usedCount }: MemberBenefit): number {
  return Math.max(0, usesPerYear - usedCount);
}

function describeUse(benefit: MemberBenefit): string {
  const remainingCount = countRemainingUses(benefit);
  return remainingCount === 1
    ? 'your last one this year'
    : `uses 1 of your ${remainingCount} left this year`;
}

function BenefitRow({ benefit, onUse }: { benefit: MemberBenefit; onUse: () => void }) {
  const { icon, title, usesPerYear } = benefit;
  const remainingCount = countRemainingUses(benefit);
  return remainingCount > 0 ? (
    <ListRow
      icon={getBenefitIcon(icon)}
      title={title}
      subtitle={`${remainingCount} of ${usesPerYear} left this year`}
      trailing={
        <Button
          variant="tonal"
          size="small"
          label="Use"
          aria-label={`Use ${title}`}
          onPress={onUse}
        />
      }
    />
  ) : (
    <ListRow
      icon={getBenefitIcon(icon)}
      iconTone="neutral"
      title={title}
      subtitle="Resets on 1 January"
      trailing={<Tag tone="neutral" label="Used" />}
    />
  );
}

export function BenefitsSection({ rewards, now }: { rewards: Rewards; now: Date }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [benefitToUse, setBenefitToUse] = useState<MemberBenefit | null>(null);
  const [openPass, setOpenPass] = useState<BenefitPass | null>(null);
  const request = useRequest((benefitId: string) => dispatch(issueBenefitPass(benefitId)));
  const passes = rewards.benefitPasses.filter(pass => getCodeState(pass, now) === 'active');

  function closeConfirmation() {
    setBenefitToUse(null);
    request.clearError();
  }

  async function confirmUse(benefitId: string) {
    const pass = await request.submit(benefitId);
    if (!pass) return;
    setBenefitToUse(null);
    setOpenPass(pass);
  }

  return (
    <>
      <SectionHeader
        title="Your benefits"
        action={{ label: 'All tiers', onPress: () => navigation.navigate('Tiers') }}
      />
      {passes.length > 0 && (
        <ListCard>
          {passes.map(pass => (
            <ListRow
              key={pass.id}
              icon="qrcode"
              iconTone="solid"
              title={pass.title}
              subtitle={`Code ready · until ${formatDateWithYear(pass.expiresAt)}`}
              onPress={() => setOpenPass(pass)}
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        {rewards.benefits.map(benefit => (
          <BenefitRow key={benefit.id} benefit={benefit} onUse={() => setBenefitToUse(benefit)} />
        ))}
        {rewards.benefits.length === 0 && (
          <ListRow
            icon="gift-outline"
            iconTone="neutral"
            title="No benefits at this tier"
            subtitle="See what the other tiers bring"
            onPress={() => navigation.navigate('Tiers')}
          />
        )}
      </ListCard>
      <ConfirmSheet
        isOpen={benefitToUse !== null}
        onClose={closeConfirmation}
        overline={benefitToUse ? describeUse(benefitToUse) : ''}
        title={benefitToUse?.title ?? ''}
        message={benefitToUse?.description}
        confirmLabel="Get my code"
        isLoading={request.isPending}
        error={request.error ? describeFailure(request.error) : null}
        onConfirm={() => benefitToUse && void confirmUse(benefitToUse.id)}
      />
      <BenefitPassSheet
        pass={openPass}
        isActive={passes.some(({ id }) => id === openPass?.id)}
        onClose={() => setOpenPass(null)}
      />
    </>
  );
}
