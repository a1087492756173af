import type { BenefitIcon } from '../../api/generated';
import type { IconName } from '../../components';
import { formatCompactMoney } from '../../lib';

const BENEFIT_ICONS: Record<BenefitIcon, IconName> = {
  car_wash: 'car-wash',
  coffee: 'coffee-outline',
  fast_track: 'run-fast',
  gift: 'gift-outline',
  lounge: 'sofa-outline',
  luggage: 'bag-suitcase-outline',
  parking: 'parking',
  valet: 'key-variant',
};

export const VOUCHER_ICON: IconName = 'ticket-confirmation-outline';

/** A server can add icons that an installed app does not have, hence the fallback. */
export function getBenefitIcon(icon: BenefitIcon): IconName {
  return BENEFIT_ICONS[icon] ?? BENEFIT_ICONS.gift;
}

export function formatVoucherName(valueCents: number): string {
  return `${formatCompactMoney(valueCents)} voucher`;
}
