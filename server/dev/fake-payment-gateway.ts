import type { Database } from '../src/database/database.js';
import type { PaymentGateway } from '../src/payments/payment-gateway.js';

export class FakePaymentGateway implements PaymentGateway {
  static create(_database: Database): Promise<FakePaymentGateway> {
    return Promise.resolve(new FakePaymentGateway());
  }

  async cancelIntent(): Promise<void> {}
}
