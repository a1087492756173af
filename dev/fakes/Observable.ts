import { Emitter } from './Emitter';

/** A fake's state. Tests read and set it, and the dev panel subscribes to it. */
export class Observable<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  subscribe = this.changes.subscribe;

  get = (): Value => this.value;

  set = (value: Value): void => {
    this.value = value;
    this.changes.emit(value);
  };
}
