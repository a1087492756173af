import type { KeyValueStorage } from '../../src/services';
import type { Observable } from '../fakes/Observable';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** Keeps a fake's state across a reload, as a phone keeps its own across an app restart. */
export function persistObservable<Value>(name: string, observable: Observable<Value>): void {
  const key = `preview:${name}`;
  const storedJson = localStorage.getItem(key);
  if (storedJson !== null) observable.set(JSON.parse(storedJson) as Value);
  observable.subscribe(value => localStorage.setItem(key, JSON.stringify(value)));
}
