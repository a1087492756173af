import { expect, onTestFinished } from 'vitest';
import { createMember } from '../create-member.js';
import { countBoardFlights, openEventStream } from './release-cluster.js';

const LOAD_CLIENT_COUNT = 10;
const MAX_REQUESTS_PER_CLIENT = 5000;

/** Repeats a board read and a transactional write, and collects the statuses of each. */
function startLoad({ api }, sendWrite) {
  const statuses = { board: new Set(), write: new Set() };
  let isRunning = true;
  const runClient = async () => {
    for (let index = 0; isRunning && index < MAX_REQUESTS_PER_CLIENT; index += 1) {
      statuses.board.add((await api.get('/flights?direction=departure')).status);
      statuses.write.add((await sendWrite()).status);
    }
  };
  const clients = Promise.all(Array.from({ length: LOAD_CLIENT_COUNT }, runClient));
  const stop = () => {
    isRunning = false;
    return clients;
  };
  onTestFinished(stop);
  return { statuses, stop };
}

/**
 * Starts a server process and loads it. Calls `database.stop`, then `database.start` once a write
 * has failed, and returns when the process has reconnected.
 */
export async function interruptDatabaseUnderLoad(cluster, database) {
  const serverProcess = await cluster.startProcess();
  const member = await createMember(cluster.context);
  await expect.poll(() => countBoardFlights(serverProcess)).toBeGreaterThan(0);
  const { flights } = (await serverProcess.api.get('/flights?direction=departure')).body;
  const sendWrite = () =>
    serverProcess.api
      .put(`/follows/${flights.at(-1).id}`)
      .set(member.headers)
      .send({});
  const stream = await openEventStream(serverProcess);
  const load = startLoad(serverProcess, sendWrite);
  await expect.poll(() => load.statuses.write.size).toBe(1);

  await database.stop();
  await expect.poll(() => load.statuses.write.size).toBeGreaterThan(1);
  await database.start();
  await expect.poll(() => stream.isClosed).toBe(true);
  await load.stop();
  return { ...cluster, serverProcess, sendWrite, statuses: load.statuses };
}
