import type { ServerContext } from '../../context.js';
import { createValidationError } from '../../http/problem.js';
import { formatAirportDay, toAirportDate } from '../../lib/airport-time.js';
import { listAllOutlets, type OutletRow } from '../../outlets/outlets-admin.service.js';
import {
  offerStore,
  tierBenefitStore,
  type OfferRow,
  type TierBenefitRow,
} from '../../rewards/rewards-admin.service.js';
import { benefitIconSchema, tierSchema } from '../../rewards/rewards.dto.js';
import {
  createChoiceField,
  createEndDateField,
  createIntegerField,
  createParagraphField,
  createTextField,
  toOptions,
} from '../forms/fields.js';
import type { Field, Fields } from '../forms/form.js';
import { createOutletField } from '../forms/outlet-field.js';
import { BENEFIT_ICONS, type Tag } from '../web/labels.js';
import { ARCHIVE_WORDING, createCollectionRoutes } from './record-collection.js';

type OfferValues = Pick<OfferRow, 'title' | 'description' | 'outletId' | 'minTier' | 'validTo'>;
type BenefitValues = Omit<TierBenefitRow, 'id' | 'version' | 'archivedAt'>;

const titleField = createTextField({ label: 'Title', maxLength: 60 });
const descriptionField = createParagraphField({ label: 'Description', maxLength: 300 });
const tierOptions = toOptions(tierSchema.options);

/** Refuses a past date, except the one that an expired offer already has. */
function createLastDayField(now: Date, offer?: OfferRow): Field<Date> {
  const field = createEndDateField({ label: 'Last day', hint: 'Valid until midnight.' });
  return {
    ...field,
    parse(values, name) {
      const validTo = field.parse(values, name);
      const isUnchanged = offer && toAirportDate(validTo) === toAirportDate(offer.validTo);
      if (validTo >= now || isUnchanged) return validTo;
      throw createValidationError([{ field: name, message: 'Choose today or a later date.' }]);
    },
  };
}

async function loadOfferFields(
  { database, clock }: ServerContext,
  offer?: OfferRow,
): Promise<Fields<OfferValues>> {
  const outlets = await listAllOutlets(database);
  return {
    title: titleField,
    description: descriptionField,
    outletId: createOutletField(
      outlets.filter(({ id, archivedAt }) => !archivedAt || id === offer?.outletId),
      'Choose None for an airport-wide offer.',
    ),
    validTo: createLastDayField(clock.now(), offer),
    minTier: createChoiceField(
      { label: 'Lowest tier', hint: 'Members of this tier and above see the offer.' },
      tierOptions,
    ),
  };
}

function getOfferTag(offer: OfferRow, outlet: OutletRow | undefined, now: Date): Tag {
  if (offer.validTo < now) return { label: 'Expired', tone: 'neutral' };
  if (outlet?.archivedAt) return { label: 'Outlet archived', tone: 'warning' };
  return { label: 'Live', tone: 'primary' };
}

const offerRoutes = createCollectionRoutes<OfferRow, OfferValues>({
  path: '/offers',
  title: 'Offers',
  noun: 'offer',
  icon: 'tag-outline',
  description: 'Deals for members',
  auditArea: 'rewards',
  store: offerStore,
  getName: offer => offer.title,
  loadFields: loadOfferFields,
  initialValues: { minTier: 'Base' },
  sections: [
    { title: 'About', fieldNames: ['title', 'description'] },
    { title: 'Availability', fieldNames: ['outletId', 'validTo', 'minTier'] },
  ],
  archiving: { ...ARCHIVE_WORDING, consequence: 'Members stop seeing it in the app.' },
  columnTitles: ['For', 'Valid'],
  async summarize(offers, { database, clock }) {
    const outlets = await listAllOutlets(database);
    return offers.map(offer => {
      const outlet = outlets.find(({ id }) => id === offer.outletId);
      return {
        icon: 'tag-outline',
        color: outlet?.color,
        subtitle: outlet?.name ?? 'Airport-wide',
        cells: [
          offer.minTier === 'Base' ? 'All members' : `From ${offer.minTier}`,
          `Until ${formatAirportDay(offer.validTo)}`,
        ],
        tag: getOfferTag(offer, outlet, clock.now()),
      };
    });
  },
});

const benefitRoutes = createCollectionRoutes<TierBenefitRow, BenefitValues>({
  path: '/benefits',
  title: 'Tier benefits',
  noun: 'benefit',
  icon: 'star-four-points-outline',
  description: 'Yearly perks of each tier',
  auditArea: 'rewards',
  store: tierBenefitStore,
  getName: benefit => benefit.title,
  loadFields: () => ({
    title: titleField,
    description: descriptionField,
    icon: createChoiceField({ label: 'Icon' }, toOptions(benefitIconSchema.options, BENEFIT_ICONS)),
    tier: createChoiceField(
      { label: 'Tier', hint: 'Only this tier gets it. Add it again for each higher tier.' },
      tierOptions,
    ),
    usesPerYear: createIntegerField({
      label: 'Uses a year',
      hint: 'Resets on 1 January.',
      min: 1,
      max: 365,
    }),
  }),
  sections: [
    { title: 'About', fieldNames: ['title', 'description', 'icon'] },
    { title: 'Allowance', fieldNames: ['tier', 'usesPerYear'] },
  ],
  archiving: {
    ...ARCHIVE_WORDING,
    consequence: 'Members can no longer use it. Codes that were already issued stay valid.',
  },
  columnTitles: ['Tier', 'Allowance'],
  summarize: benefits =>
    benefits.map(benefit => ({
      icon: BENEFIT_ICONS[benefit.icon],
      subtitle: benefit.description,
      cells: [benefit.tier, `${benefit.usesPerYear} a year`],
      tag: { label: 'Live', tone: 'primary' },
    })),
});

export const rewardRoutes = [...offerRoutes, ...benefitRoutes];
