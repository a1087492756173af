import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRewardsMember } from '../../test/rewards-builders.js';
import { createTestContext } from '../../test/test-context.js';
import { ProblemError } from '../http/problem.js';
import { adjustPoints, awardPoints, recordPurchase } from './points.service.js';
import { pointsTransactions } from './rewards.table.js';
import { calculateTier } from './tiers.js';

const amountCentsArbitrary = fc.integer({ min: 0, max: 600_000 });
const deltaArbitrary = fc.integer({ min: -5000, max: 5000 });
// A small range makes references repeat.
const referenceArbitrary = fc.nat(3);

const operationArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom('award', 'purchase'),
    amountCents: amountCentsArbitrary,
    referenceIndex: referenceArbitrary,
  }),
  fc.record({
    type: fc.constant('adjust'),
    delta: deltaArbitrary,
    tierPointsDelta: deltaArbitrary,
  }),
  fc.record({ type: fc.constant('convert'), valueCents: fc.constantFrom(2000, 4000, 10_000) }),
);

/** The operations of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 2,
  maxLength: 6,
});

function runOperation({ database, clock }, member, operation) {
  const { type, amountCents, referenceIndex, delta, tierPointsDelta, valueCents } = operation;
  const entry = { userId: member.id, description: type, now: clock.now() };
  const reference = `${member.id}:${referenceIndex}`;
  switch (type) {
    case 'award':
      return awardPoints(database, { ...entry, amountCents, reference });
    case 'purchase':
      return recordPurchase(database, { ...entry, amountCents, receiptReference: reference });
    case 'adjust':
      return adjustPoints(database, { ...entry, delta, tierPointsDelta });
    default:
      return member.convertPoints(valueCents);
  }
}

function ignoreProblem(error) {
  if (!(error instanceof ProblemError)) throw error;
}

function sumField(rows, field) {
  return rows.reduce((total, row) => total + row[field], 0);
}

it('keeps the totals equal to the ledger after any sequence of operations', async () => {
  const testContext = await createTestContext();
  const { context } = testContext;

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async batches => {
      const member = await createRewardsMember(testContext, { pointsBalance: 2500 });
      for (const batch of batches) {
        await Promise.all(
          batch.map(operation => runOperation(context, member, operation).catch(ignoreProblem)),
        );
      }

      const rewards = await member.getRewards();
      const ledger = await context.database
        .select()
        .from(pointsTransactions)
        .where(eq(pointsTransactions.userId, member.id));
      const conversions = ledger.filter(({ reason }) => reason === 'convert');
      expect(rewards.pointsBalance).toBe(sumField(ledger, 'delta'));
      expect(rewards.tierPoints).toBe(sumField(ledger, 'tierPointsDelta'));
      expect(rewards.tier).toBe(calculateTier(rewards.tierPoints));
      expect(sumField(rewards.vouchers, 'pointsCost') + sumField(conversions, 'delta')).toBe(0);
    }),
    { seed: 20_270_112, numRuns: 30 },
  );
});
