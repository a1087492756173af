import type { PaymentOutcome, PaymentServiceFactory } from '../../src/services';
import { Observable } from './Observable';

export class FakePaymentProvider {
  readonly nextOutcome = new Observable<PaymentOutcome>('captured');

  /** `reportOutcome` tells the server's fake gateway how the payment ended. */
  constructor(
    private readonly reportOutcome: (intentId: string, outcome: PaymentOutcome) => Promise<unknown>,
  ) {}

  createPaymentService: PaymentServiceFactory = backend => ({
    createIntent: bookingId => backend.requestIntent(bookingId),
    confirm: async intent => {
      const outcome = this.nextOutcome.get();
      await this.reportOutcome(intent.id, outcome);
      return outcome;
    },
  });
}
