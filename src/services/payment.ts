export type PaymentOutcome = 'captured' | 'declined' | 'timeout';

export interface PaymentIntent {
  id: string;
}

export interface PaymentService {
  createIntent(bookingId: string): Promise<PaymentIntent>;
  confirm(intent: PaymentIntent): Promise<PaymentOutcome>;
}

/** The authenticated calls to Godwit's server that a `PaymentService` needs. */
export interface PaymentBackend {
  requestIntent(bookingId: string): Promise<PaymentIntent>;
}

export type PaymentServiceFactory = (backend: PaymentBackend) => PaymentService;
