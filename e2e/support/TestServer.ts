import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import axios, { type AxiosInstance } from 'axios';
import pg from 'pg';

const SERVER_ENV_PATH = 'server/.env';
if (existsSync(SERVER_ENV_PATH)) process.loadEnvFile(SERVER_ENV_PATH);

const BASE_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/godwit';

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(BASE_DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

/** The server's dev entry, in its own process and with its own database. */
export class TestServer {
  url = '';
  mailInboxUrl = '';
  /** Calls the API and the `/dev` routes. Rejects on an error status. */
  readonly api: AxiosInstance = axios.create({ proxy: false });
  readonly outputLines: string[] = [];

  private readonly databaseName = `godwit_e2e_${randomUUID().replaceAll('-', '')}`;
  private serverProcess?: ChildProcess;

  get databaseUrl(): string {
    return createDatabaseUrl(this.databaseName);
  }

  /** After `stop`, starts again on the same port and data, with the clock at `startTime`. */
  async start(startTime: string): Promise<void> {
    const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: 'server',
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        DEV_INBOX_PORT: '0',
        DEV_SMTP_PORT: '0',
        DEV_START_TIME: startTime,
        // Empty values keep the simulated feed and the local inbox, whatever the developer has set.
        FLIGHT_FEED_ACCESS_KEY: '',
        FLIGHT_FEED_URL: '',
        SMTP_URL: '',
        FLIGHT_SCHEDULE_DAYS: '3',
        HOST: '127.0.0.1',
        LOG_LEVEL: 'warn',
        PORT: this.url ? new URL(this.url).port : '0',
      },
    });
    this.serverProcess = serverProcess;

    createInterface(serverProcess.stderr).on('line', line => this.outputLines.push(line));
    this.url = await new Promise((resolve, reject) => {
      createInterface(serverProcess.stdout).on('line', line => {
        this.outputLines.push(line);
        const [, label, url = ''] = /^(API|Mail inbox): (\S+)/.exec(line) ?? [];
        if (label === 'Mail inbox') this.mailInboxUrl = url;
        if (label === 'API') resolve(url);
      });
      serverProcess.on('close', exitCode =>
        reject(new Error(`Server exited with code ${exitCode}:\n${this.outputLines.join('\n')}`)),
      );
    });
    this.api.defaults.baseURL = this.url;
  }

  async stop(): Promise<void> {
    if (this.serverProcess?.kill('SIGKILL')) await once(this.serverProcess, 'exit');
  }

  /** Runs a recurring job and resolves when it has finished. */
  async runJob(name: string): Promise<void> {
    await this.api.post(`/dev/jobs/${name}`);
  }

  async dropDatabase(): Promise<void> {
    const client = new pg.Client(createDatabaseUrl('postgres'));
    await client.connect();
    try {
      await client.query(`drop database if exists ${this.databaseName} with (force)`);
    } finally {
      await client.end();
    }
  }
}
