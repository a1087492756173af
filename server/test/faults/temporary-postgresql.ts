import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { createMigratedDatabase } from '../create-migrated-database.js';

const executeFile = promisify(execFile);

// PostgreSQL refuses to run as root.
const NOBODY_USER = { uid: 65534, gid: 65534 };
const processOwner = process.getuid?.() === 0 ? NOBODY_USER : null;

/**
 * Starts a new PostgreSQL server in a temporary directory, on a free loopback port, and deletes it
 * when the test ends. It never reads DATABASE_URL, so it cannot stop another server.
 */
export async function startTemporaryPostgresql() {
  const binaryDirectory = (await executeFile('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(join(tmpdir(), 'godwit-postgresql-'));
  const dataDirectory = join(directory, 'data');
  const runProgram = (name, ...programArguments) =>
    executeFile(join(binaryDirectory, name), ['--pgdata', dataDirectory, ...programArguments], {
      ...processOwner,
      cwd: directory,
    });
  const start = () => runProgram('pg_ctl', 'start', '--log=server.log');
  const stop = mode => runProgram('pg_ctl', 'stop', `--mode=${mode}`);
  onTestFinished(async () => {
    if (existsSync(join(dataDirectory, 'postmaster.pid'))) await stop('immediate');
    await rm(directory, { recursive: true });
  });

  const password = randomUUID();
  const port = await getPort({ host: '127.0.0.1' });
  await writeFile(join(directory, 'password'), password);
  if (processOwner) await chown(directory, processOwner.uid, processOwner.gid);
  await runProgram(
    'initdb',
    ...['--username=godwit', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  );
  await appendFile(
    join(dataDirectory, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`,
  );
  await start();

  const databaseUrl = `postgres://godwit:${password}@127.0.0.1:${port}/godwit`;
  await createMigratedDatabase(databaseUrl);
  return { databaseUrl, start, stop };
}
