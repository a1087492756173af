import { Agent } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember } from '../create-member.js';
import { createReleaseCluster } from './release-cluster.js';
import { lockTable } from './table-lock.js';

/** Sends SIGTERM while a request on a keep-alive connection waits for a lock, then releases it. */
async function terminateDuringRequest() {
  const cluster = await createReleaseCluster();
  const { api, sendSignal } = await cluster.startProcess();
  const member = await createMember(cluster.context);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const lock = await lockTable(cluster.databaseUrl, 'users');
  const request = api.patch('/me').agent(agent).set(member.headers).send({ name: 'Kim' }).then();
  await lock.waitForBlockedWrite();

  const exitCode = sendSignal('SIGTERM');
  await expect.poll(() => api.get('/ping').catch(() => 'closed')).toBe('closed');
  await lock.release();
  return { api, agent, exitCode, response: await request };
}

describe('on SIGTERM', () => {
  it('the server finishes an open request and exits with code 0', async () => {
    const { agent, exitCode, response } = await terminateDuringRequest();
    agent.destroy();

    expect([response.status, await exitCode]).toEqual([200, 0]);
  });

  it('the server closes a keep-alive connection after answering its next request', async () => {
    const { api, agent } = await terminateDuringRequest();

    const response = await api.get('/ping').agent(agent);

    expect(response).toMatchObject({ status: 204, headers: { connection: 'close' } });
  });
});
