import { randomUUID } from 'node:crypto';
import { outlets } from '../src/outlets/outlets.table.js';
import { adjustPoints } from '../src/rewards/points.service.js';
import { offers, tierBenefits } from '../src/rewards/rewards.table.js';
import { createMember } from './create-member.js';

/** Creates a signed-in member with an opening balance, and the rewards requests that they can send. */
export async function createRewardsMember(testContext, { pointsBalance = 0, tierPoints = 0 } = {}) {
  const { api, context } = testContext;
  const member = await createMember(context);
  await adjustPoints(context.database, {
    userId: member.id,
    delta: pointsBalance,
    tierPointsDelta: tierPoints,
    description: 'Opening balance',
    now: context.clock.now(),
  });

  const sendPost = (path, key) => api.post(path).set(member.headers).set('Idempotency-Key', key);
  return {
    id: member.id,
    sendGet: path => api.get(path).set(member.headers),
    getRewards: async () => (await api.get('/rewards').set(member.headers)).body,
    convertPoints: (valueCents, key = randomUUID()) =>
      sendPost('/vouchers/convert', key).send({ valueCents }),
    requestBenefitPass: (benefitId, key = randomUUID()) =>
      sendPost(`/benefits/${benefitId}/use`, key),
  };
}

async function insertRow(context, table, values) {
  const [row] = await context.database.insert(table).values(values).returning();
  return row;
}

export function createOutlet(context, overrides = {}) {
  return insertRow(context, outlets, {
    name: 'Harbour Roast',
    specialty: 'Coffee',
    category: 'food',
    description: 'Flat whites and scones.',
    terminal: 'I',
    airside: true,
    locationDescription: 'Level 1, near gate 10',
    nearestGate: 10,
    lat: -37.0066,
    lng: 174.7837,
    hours: [{ weekday: 1, opens: '22:00', closes: '02:00' }],
    visitMinutes: 15,
    artwork: 'coffee',
    color: 'forest',
    ...overrides,
  });
}

export function createOffer(context, overrides = {}) {
  return insertRow(context, offers, {
    title: 'Free size upgrade',
    description: 'On any hot drink.',
    minTier: 'Base',
    validTo: new Date('2027-06-30T23:59:59+12:00'),
    ...overrides,
  });
}

export function createBenefit(context, overrides = {}) {
  return insertRow(context, tierBenefits, {
    tier: 'Base',
    title: 'Barista coffee',
    description: 'Any regular hot drink.',
    icon: 'coffee',
    usesPerYear: 1,
    ...overrides,
  });
}
