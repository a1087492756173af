import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../src/database/database.js';
import type {
  IntentRequest,
  IntentStatus,
  PaymentGateway,
  RefundRequest,
} from '../src/payments/payment-gateway.js';

export type PaymentOutcome = 'captured' | 'declined' | 'timeout';

export type FakeIntent = {
  id: string;
  status: IntentStatus;
  amountCents: number;
  refundedCents: number;
};

/** Keeps its records in the `dev` schema, so they survive a restart as a real gateway's do. */
export class FakePaymentGateway implements PaymentGateway {
  private constructor(private readonly database: Database) {}

  static async create(database: Database): Promise<FakePaymentGateway> {
    await database.execute(sql`
      select pg_advisory_xact_lock(hashtext('dev.gateway'));
      create schema if not exists dev;
      create table if not exists dev.gateway_intents (
        id text primary key,
        idempotency_key text not null unique,
        amount_cents integer not null,
        status text not null default 'awaiting_payment'
      );
      create table if not exists dev.gateway_refunds (
        idempotency_key text primary key,
        intent_id text not null references dev.gateway_intents,
        amount_cents integer not null
      )`);
    return new FakePaymentGateway(database);
  }

  async createIntent({ idempotencyKey, amountCents }: IntentRequest): Promise<{ id: string }> {
    const { rows } = await this.database.execute<{ id: string }>(sql`
      insert into dev.gateway_intents (id, idempotency_key, amount_cents)
      values (${`intent_${randomUUID().replaceAll('-', '')}`}, ${idempotencyKey}, ${amountCents})
      on conflict (idempotency_key) do update set idempotency_key = excluded.idempotency_key
      returning id`);
    return getOnlyRow(rows);
  }

  async getIntentStatus(intentId: string): Promise<IntentStatus> {
    const status = await this.findIntentStatus(intentId);
    if (!status) throw new Error(`Intent ${intentId} does not exist`);
    return status;
  }

  async cancelIntent(intentId: string): Promise<void> {
    await this.database.execute(sql`
      update dev.gateway_intents set status = 'cancelled'
      where id = ${intentId} and status = 'awaiting_payment'`);
  }

  /** Accepts a second refund under another key, so that a double refund shows in `listIntents`. */
  async refundPayment({ idempotencyKey, intentId, amountCents }: RefundRequest): Promise<void> {
    const status = await this.findIntentStatus(intentId);
    if (status !== 'captured') throw new Error(`Intent ${intentId} is ${status}, not captured`);
    await this.database.execute(sql`
      insert into dev.gateway_refunds values (${idempotencyKey}, ${intentId}, ${amountCents})
      on conflict do nothing`);
  }

  /**
   * Acts as the traveller's bank. `timeout` leaves the intent processing until another outcome is
   * set, and a final status never changes. Returns the resulting status, if the intent exists.
   */
  async setOutcome(intentId: string, outcome: PaymentOutcome): Promise<IntentStatus | undefined> {
    await this.database.execute(sql`
      update dev.gateway_intents set status = ${outcome === 'timeout' ? 'processing' : outcome}
      where id = ${intentId} and status in ('awaiting_payment', 'processing')`);
    return this.findIntentStatus(intentId);
  }

  async listIntents(): Promise<FakeIntent[]> {
    const { rows } = await this.database.execute<FakeIntent>(sql`
      select intent.id, intent.status, intent.amount_cents as "amountCents",
        coalesce(sum(refund.amount_cents), 0)::integer as "refundedCents"
      from dev.gateway_intents intent
      left join dev.gateway_refunds refund on refund.intent_id = intent.id
      group by intent.id
      order by intent.amount_cents desc`);
    return rows;
  }

  private async findIntentStatus(intentId: string): Promise<IntentStatus | undefined> {
    const { rows } = await this.database.execute<{ status: IntentStatus }>(
      sql`select status from dev.gateway_intents where id = ${intentId}`,
    );
    return rows[0]?.status;
  }
}
