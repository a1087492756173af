/**
 * `captured`, `declined` and `cancelled` are final. `processing` means that the traveller has paid
 * and the result is not known yet.
 */
export type IntentStatus =
  'awaiting_payment' | 'processing' | 'captured' | 'declined' | 'cancelled';

export interface IntentRequest {
  idempotencyKey: string;
  amountCents: number;
  currency: 'NZD';
}

export interface RefundRequest {
  idempotencyKey: string;
  intentId: string;
  amountCents: number;
}

/**
 * The server's side of a card gateway. An intent can be captured at most once. Each method must
 * settle within 5 seconds; a rejection means that the result is unknown, and the call is repeated.
 */
export interface PaymentGateway {
  /** Returns the same intent for a repeated `idempotencyKey`. */
  createIntent(request: IntentRequest): Promise<{ id: string }>;
  getIntentStatus(intentId: string): Promise<IntentStatus>;
  /** Cancels an intent that awaits payment, and leaves any other intent unchanged. */
  cancelIntent(intentId: string): Promise<void>;
  /** Refunds once per `idempotencyKey`. */
  refundPayment(request: RefundRequest): Promise<void>;
}
