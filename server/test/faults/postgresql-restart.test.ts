import { describe, expect, it } from 'vitest';
import { publishScreeningTime } from '../../src/screening/screening.service.js';
import { interruptDatabaseUnderLoad } from './database-outage.js';
import { createReleaseCluster, openEventStream } from './release-cluster.js';
import { startTemporaryPostgresql } from './temporary-postgresql.js';

async function restartPostgresqlUnderLoad(shutdownMode) {
  const { databaseUrl, start, stop } = await startTemporaryPostgresql();
  const cluster = await createReleaseCluster({ DATABASE_URL: databaseUrl });
  return interruptDatabaseUnderLoad(cluster, { start, stop: () => stop(shutdownMode) });
}

// `fast` is an ordinary restart. `immediate` is a crash, which is followed by recovery.
describe.each(['fast', 'immediate'])('when PostgreSQL restarts under load in %s mode', mode => {
  it('the board is served throughout and only writes fail, with 503', async () => {
    const { statuses } = await restartPostgresqlUnderLoad(mode);

    expect(statuses).toEqual({ board: new Set([200]), write: new Set([204, 503]) });
  });

  it('writes resume', async () => {
    const { sendWrite } = await restartPostgresqlUnderLoad(mode);

    expect((await sendWrite()).status).toBe(204);
  });

  it('events resume', async () => {
    const { context, serverProcess } = await restartPostgresqlUnderLoad(mode);
    const stream = await openEventStream(serverProcess);

    await publishScreeningTime(context.database, {
      terminal: 'I',
      waitMin: 37,
      updatedAt: context.clock.now(),
    });

    await expect.poll(() => stream.text).toContain('"waitMin":37');
  });

  it('polling resumes', async () => {
    const { countFeedPolls } = await restartPostgresqlUnderLoad(mode);
    const initialPollCount = countFeedPolls();

    await expect.poll(countFeedPolls).toBeGreaterThan(initialPollCount + 1);
  });

  it('the server process keeps running until SIGTERM', async () => {
    const { serverProcess } = await restartPostgresqlUnderLoad(mode);

    expect(await serverProcess.sendSignal('SIGTERM')).toBe(0);
  });
});
