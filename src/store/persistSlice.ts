import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';

import type { KeyValueStorage } from '../services';
import type { Filter } from './storage/guards';

interface PersistOptions<State> {
  /** Raise it with every change to the stored shape, and add a migration for the new number. */
  version: number;
  /** `migrations[n]` converts the state stored by version `n - 1`. */
  migrations?: MigrationManifest;
  /** Top-level keys that reset to their initial value at each launch. */
  transientKeys?: (keyof State & string)[];
  /** The minimum time between writes. Only for a large cache that the server can restore. */
  writeIntervalMs?: number;
}

/** By top-level key. A key without a filter is restored if it has its initial value's type. */
export type StoredFilters<State> = Partial<Record<keyof State, Filter>>;

/**
 * Stores `slice` under its own key, `godwit:<slice name>`. If that value cannot be parsed or
 * migrated, the slice starts from its initial state and no other slice is affected. Otherwise only
 * the parts that `filters` rejects are dropped.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { version, migrations = {}, transientKeys, writeIntervalMs }: PersistOptions<State>,
) {
  return (storage: KeyValueStorage, filters: StoredFilters<State> = {}) =>
    persistReducer(
      {
        key: slice.name,
        keyPrefix: 'godwit:',
        storage: protectUnreadValue(storage),
        version,
        migrate: createMigrate(migrations),
        stateReconciler: (storedState: State, _previousState: State, initialState: State) =>
          mergeStoredState(storedState, initialState, filters),
        blacklist: transientKeys,
        throttle: writeIntervalMs,
        // After the default 5 s timeout, redux-persist overwrites the data that it has not read.
        timeout: 0,
      },
      slice.reducer,
    ) as Reducer<State & { _persist: unknown }>;
}

function mergeStoredState<State extends object>(
  storedState: State,
  initialState: State,
  filters: StoredFilters<State>,
): State {
  const state = { ...initialState };
  for (const key of Object.keys(initialState) as (keyof State)[]) {
    const filter = filters[key];
    const storedValue = filter ? filter(storedState[key]) : storedState[key];
    const isUsable = filter !== undefined || hasSameType(storedValue, initialState[key]);
    if (storedValue !== undefined && isUsable) state[key] = storedValue as State[keyof State];
  }
  return state;
}

function hasSameType(storedValue: unknown, initialValue: unknown): boolean {
  // An initial null does not reveal the type of the key.
  return (
    initialValue === null || (storedValue !== null && typeof storedValue === typeof initialValue)
  );
}

/**
 * After a failed read, redux-persist at once writes the initial state over a value that may be
 * intact. Skipping that one write keeps the value for the next launch, unless the slice changes.
 */
function protectUnreadValue(storage: KeyValueStorage): KeyValueStorage {
  let shouldSkipWrite = false;
  return {
    getItem: key =>
      storage.getItem(key).catch((error: unknown) => {
        shouldSkipWrite = true;
        throw error;
      }),
    async setItem(key, value) {
      if (!shouldSkipWrite) await storage.setItem(key, value);
      shouldSkipWrite = false;
    },
    removeItem: key => storage.removeItem(key),
  };
}
