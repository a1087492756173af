import type { PaymentOutcome, PaymentServiceFactory } from '../../src/services';
import { Observable } from './Observable';

export class FakePaymentProvider {
  readonly nextOutcome = new Observable<PaymentOutcome>('captured');
  readonly timedOutIntentId = new Observable<string | null>(null);

  /** `reportOutcome` tells the server's fake gateway how the payment ended. */
  constructor(
    private readonly reportOutcome: (intentId: string, outcome: PaymentOutcome) => Promise<unknown>,
  ) {}

  createPaymentService: PaymentServiceFactory = backend => ({
    createIntent: bookingId => backend.requestIntent(bookingId),
    confirm: async intent => {
      const outcome = this.nextOutcome.get();
      await this.reportOutcome(intent.id, outcome);
      if (outcome === 'timeout') this.timedOutIntentId.set(intent.id);
      return outcome;
    },
  });

  /** Sets the late outcome of the payment that last timed out. */
  async resolveTimeout(outcome: 'captured' | 'declined'): Promise<void> {
    const intentId = this.timedOutIntentId.get();
    if (intentId !== null) await this.reportOutcome(intentId, outcome);
    this.timedOutIntentId.set(null);
  }
}
