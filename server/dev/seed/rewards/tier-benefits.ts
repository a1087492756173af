import type { tierBenefits } from '../../../src/rewards/rewards.table.js';

const COFFEE = {
  title: 'Barista coffee',
  description: 'Any regular hot drink at a café in either terminal.',
  icon: 'coffee',
} as const;

const PRIORITY_LANE = {
  title: 'Priority security lane',
  description: 'The priority lane at either terminal, for you and one companion.',
  icon: 'fast_track',
} as const;

const CAR_WASH = {
  title: 'Free exterior wash',
  description: 'A hand wash while your car is parked. Show the code at the valet desk.',
  icon: 'car_wash',
} as const;

const LOUNGE = {
  title: 'Lounge visit',
  description: 'Three hours in the international lounge, with food, drinks and showers.',
  icon: 'lounge',
} as const;

const VALET = {
  title: 'Valet upgrade',
  description: 'Leave your car with the valet on a short-stay or long-stay booking.',
  icon: 'valet',
} as const;

export const TIER_BENEFITS: (typeof tierBenefits.$inferInsert)[] = [
  { tier: 'Base', usesPerYear: 1, ...COFFEE },
  { tier: 'Silver', usesPerYear: 2, ...COFFEE },
  { tier: 'Silver', usesPerYear: 2, ...PRIORITY_LANE },
  { tier: 'Silver', usesPerYear: 1, ...CAR_WASH },
  { tier: 'Gold', usesPerYear: 6, ...COFFEE },
  { tier: 'Gold', usesPerYear: 6, ...PRIORITY_LANE },
  { tier: 'Gold', usesPerYear: 2, ...CAR_WASH },
  { tier: 'Gold', usesPerYear: 2, ...LOUNGE },
  { tier: 'Platinum', usesPerYear: 12, ...COFFEE },
  { tier: 'Platinum', usesPerYear: 20, ...PRIORITY_LANE },
  { tier: 'Platinum', usesPerYear: 4, ...CAR_WASH },
  { tier: 'Platinum', usesPerYear: 8, ...LOUNGE },
  { tier: 'Platinum', usesPerYear: 4, ...VALET },
];
