import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, type Executor } from './database.js';

const CHANNELS = ['flights', 'screening'] as const;
const RECONNECT_DELAY_MS = 1000;

export type NotificationChannel = (typeof CHANNELS)[number];

type NotificationEvents = Record<NotificationChannel, [payload: string]> & {
  /** Notifications sent while the connection was down are lost, so caches must reload. */
  reconnect: [];
};

/** Notifies every server process when the transaction commits. `payload` is under 8,000 bytes. */
export async function sendNotification(
  executor: Executor,
  channel: NotificationChannel,
  payload: string,
): Promise<void> {
  await executor.execute(sql`select pg_notify(${channel}, ${payload})`);
}

/** Emits PostgreSQL notifications as events named after their channel, and reconnects on loss. */
export class NotificationListener extends EventEmitter<NotificationEvents> {
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.client = client;
    client.on('error', err => this.logger.warn({ err }, 'Notification connection lost'));
    client.on('notification', ({ channel, payload = '' }) =>
      this.emit(channel as NotificationChannel, payload),
    );
    await client.connect();
    await client.query(CHANNELS.map(channel => `listen ${channel}`).join('; '));
    client.once('end', () => this.scheduleReconnect());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.emit('reconnect'),
        () => this.scheduleReconnect(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
