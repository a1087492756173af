import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBookingClient } from '../parking-context.js';
import { createMember } from '../create-member.js';
import { createTestContext } from '../test-context.js';
import { adjustPoints } from '../../src/rewards/points.service.js';
import { countBoardFlights, createReleaseCluster } from './release-cluster.js';
import { startServerProcess } from './server-process.js';
import { lockTable } from './table-lock.js';

/** The dev entry, since only it has a payment gateway. Its clock starts at the test's time. */
function startDevProcess({ config, clock }) {
  return startServerProcess('dev/main.ts', {
    DATABASE_URL: config.DATABASE_URL,
    DEV_START_TIME: clock.now().toISOString(),
  });
}

/** Kills the process while the transaction that `startWork` causes waits to write `tableName`. */
async function killDuringWrite(serverProcess, databaseUrl, tableName, startWork) {
  const lock = await lockTable(databaseUrl, tableName);
  const work = startWork().catch(() => undefined);
  await lock.waitForBlockedWrite();
  await serverProcess.sendSignal('SIGKILL');
  await lock.release();
  await work;
}

describe('after SIGKILL and a restart', () => {
  it('a payment that was being confirmed confirms its booking and is charged once', async () => {
    const { context, paymentGateway } = await createTestContext();
    const serverProcess = await startDevProcess(context);
    const member = await createMember(context);
    const client = createBookingClient({ api: serverProcess.api, paymentGateway }, member);
    const { id } = await client.holdBooking();
    const intentId = (await client.requestIntent(id)).body.id;

    await killDuringWrite(serverProcess, context.config.DATABASE_URL, 'bookings', async () => {
      await paymentGateway.setOutcome(intentId, 'captured');
      await client.confirm(id);
    });
    const { api } = await startDevProcess(context);

    await expect
      .poll(() => createBookingClient({ api }, member).listBookings(), { timeout: 60_000 })
      .toMatchObject([{ id, state: 'confirmed' }]);
    expect(await paymentGateway.listIntents()).toMatchObject([
      { status: 'captured', amountCents: 6000, refundedCents: 0 },
    ]);
  });

  it('a retried conversion makes one voucher and debits the points once', async () => {
    const { context } = await createTestContext();
    const serverProcess = await startDevProcess(context);
    const member = await createMember(context);
    await adjustPoints(context.database, {
      userId: member.id,
      delta: 4500,
      tierPointsDelta: 0,
      description: 'Opening balance',
      now: context.clock.now(),
    });
    const headers = { ...member.headers, 'Idempotency-Key': randomUUID() };
    const convertPoints = api =>
      api.post('/vouchers/convert').set(headers).send({ valueCents: 2000 });

    await killDuringWrite(serverProcess, context.config.DATABASE_URL, 'vouchers', () =>
      convertPoints(serverProcess.api),
    );
    const { api } = await startDevProcess(context);
    await convertPoints(api).expect(201);

    const rewards = await api.get('/rewards').set(member.headers);
    expect(rewards.body).toMatchObject({ pointsBalance: 2500, vouchers: [{ valueCents: 2000 }] });
  });

  it('polling resumes although the killed process still holds its job', async () => {
    const cluster = await createReleaseCluster();
    const lock = await lockTable(cluster.databaseUrl, 'flights');
    const serverProcess = await cluster.startProcess();
    await lock.waitForBlockedWrite();
    await serverProcess.sendSignal('SIGKILL');
    await lock.release();

    const restartedProcess = await cluster.startProcess();

    await expect.poll(() => countBoardFlights(restartedProcess)).toBeGreaterThan(0);
  });
});
