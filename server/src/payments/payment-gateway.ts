export interface PaymentGateway {
  cancelIntent(intentId: string): Promise<void>;
}
