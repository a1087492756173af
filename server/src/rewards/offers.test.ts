import { describe, expect, it } from 'vitest';
import { createOffer, createOutlet, createRewardsMember } from '../../test/rewards-builders.js';
import { createTestContext } from '../../test/test-context.js';
import { TIERS } from './tiers.js';

async function listOfferTitles(testContext, tierPoints = 0) {
  const member = await createRewardsMember(testContext, { tierPoints });
  const response = await member.sendGet('/offers');
  return response.body.offers.map(({ title }) => title);
}

describe('GET /offers', () => {
  it.each([
    [0, ['Base offer']],
    [5000, ['Gold offer', 'Silver offer', 'Base offer']],
  ])('with %i tier points lists %j', async (tierPoints, expectedTitles) => {
    const testContext = await createTestContext();
    for (const minTier of TIERS) {
      await createOffer(testContext.context, { minTier, title: `${minTier} offer` });
    }

    expect(await listOfferTitles(testContext, tierPoints)).toEqual(expectedTitles);
  });

  it('omits an expired offer', async () => {
    const testContext = await createTestContext();
    await createOffer(testContext.context, { validTo: new Date('2027-01-12T09:40:59+13:00') });

    expect(await listOfferTitles(testContext)).toEqual([]);
  });

  it('omits an archived offer', async () => {
    const testContext = await createTestContext();
    await createOffer(testContext.context, { archivedAt: testContext.clock.now() });

    expect(await listOfferTitles(testContext)).toEqual([]);
  });

  it('omits the offer of an archived outlet', async () => {
    const testContext = await createTestContext();
    const outlet = await createOutlet(testContext.context, { archivedAt: testContext.clock.now() });
    await createOffer(testContext.context, { outletId: outlet.id });

    expect(await listOfferTitles(testContext)).toEqual([]);
  });
});

describe('a Base member’s responses', () => {
  it('contain no Gold offer', async () => {
    const testContext = await createTestContext();
    const outlet = await createOutlet(testContext.context);
    const offer = await createOffer(testContext.context, { minTier: 'Gold', outletId: outlet.id });
    const member = await createRewardsMember(testContext);
    const paths = ['/offers', '/outlets', '/rewards', '/rewards/tiers', '/rewards/transactions'];

    const responses = await Promise.all(paths.map(path => member.sendGet(path).expect(200)));

    expect(responses.map(({ text }) => text).join()).not.toMatch(
      new RegExp(`${offer.id}|${offer.title}`),
    );
  });
});
