import type { PushPayload, PushService } from '../../src/services';
import { Emitter } from './Emitter';
import { Observable } from './Observable';

export class FakePushService implements PushService {
  readonly registeredTokens = new Observable<string[]>([]);
  readonly sentMessages = new Observable<{ userId: string; payload: PushPayload }[]>([]);

  private readonly messages = new Emitter<PushPayload>();

  onMessage = this.messages.subscribe;

  async register(token: string) {
    this.registeredTokens.set([...this.registeredTokens.get(), token]);
  }

  async send(userId: string, payload: PushPayload) {
    this.sentMessages.set([...this.sentMessages.get(), { userId, payload }]);
  }

  emitMessage(payload: PushPayload): void {
    this.messages.emit(payload);
  }
}
