import type { TerminalCode } from '../../airport/airport.dto.js';
import type { OutletArtwork, OutletCategory } from '../../outlets/outlets.dto.js';
import type { ProductKind } from '../../parking/parking.dto.js';
import type { BookingRow } from '../../parking/parking.table.js';
import type { PaymentState } from '../../payments/payments.service.js';
import type { BenefitIcon, RewardCodeState } from '../../rewards/rewards.dto.js';
import type { StaffRole } from '../staff/staff.service.js';

export interface Tag {
  label: string;
  tone: 'primary' | 'neutral' | 'info' | 'warning' | 'error';
}

export const STAFF_ROLES: Record<StaffRole, string> = {
  operator: 'Operator',
  retailer: 'Retailer',
};

export const TERMINALS: Record<TerminalCode, string> = { I: 'International', D: 'Domestic' };

export const OUTLET_CATEGORIES: Record<OutletCategory, string> = {
  food: 'Food and drink',
  duty_free: 'Duty-free',
  tax_free: 'Tax-free',
  retail: 'Retail',
};

export const PRODUCT_KINDS: Record<ProductKind, string> = {
  short: 'Short stay',
  long: 'Long stay',
  valet: 'Valet',
};

export const BOOKING_STATES: Record<BookingRow['state'], Tag> = {
  pending: { label: 'Awaiting payment', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'primary' },
  cancelled: { label: 'Refund pending', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'info' },
};

export const PAYMENT_STATES: Record<PaymentState, Tag> = {
  open: { label: 'Awaiting payment', tone: 'warning' },
  abandoned: { label: 'Not completed', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Not charged', tone: 'neutral' },
  captured: { label: 'Paid', tone: 'primary' },
  refund_pending: { label: 'Refund pending', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

export const REWARD_CODE_STATES: Record<RewardCodeState, Tag> = {
  active: { label: 'Valid', tone: 'primary' },
  redeemed: { label: 'Redeemed', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'error' },
};

export const BENEFIT_ICONS: Record<BenefitIcon, string> = {
  car_wash: 'car-wash',
  coffee: 'coffee-outline',
  fast_track: 'run-fast',
  gift: 'gift-outline',
  lounge: 'sofa-single-outline',
  luggage: 'bag-suitcase-outline',
  parking: 'parking',
  valet: 'car-key',
};

export const OUTLET_ARTWORK_ICONS: Record<OutletArtwork, string> = {
  bakery: 'food-croissant',
  bar: 'glass-cocktail',
  beauty: 'lipstick',
  books: 'book-open-variant',
  burger: 'hamburger',
  chocolate: 'candy-outline',
  clothing: 'tshirt-crew-outline',
  coffee: 'coffee-outline',
  convenience: 'basket-outline',
  electronics: 'headphones',
  flowers: 'flower-tulip-outline',
  gifts: 'gift-outline',
  honey: 'beehive-outline',
  ice_cream: 'ice-cream',
  jewellery: 'diamond-stone',
  juice: 'cup-outline',
  luggage: 'bag-suitcase-outline',
  noodles: 'noodles',
  pharmacy: 'pill',
  pizza: 'pizza',
  salad: 'leaf',
  seafood: 'fish',
  sushi: 'rice',
  toys: 'teddy-bear',
  wine: 'bottle-wine-outline',
};
