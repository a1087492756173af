import { createRecordStore } from '../database/record-store.js';
import { offers, tierBenefits } from './rewards.table.js';

export type OfferRow = typeof offers.$inferSelect;
export type TierBenefitRow = typeof tierBenefits.$inferSelect;

export const offerStore = createRecordStore(offers, offers.title);
export const tierBenefitStore = createRecordStore(
  tierBenefits,
  tierBenefits.title,
  tierBenefits.tier,
);
