import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';

import type { KeyValueStorage } from '../services';

interface PersistOptions<State> {
  /** Raise it with every change to the stored shape, and add a migration for the new number. */
  version: number;
  /** `migrations[n]` converts the state stored by version `n - 1`. */
  migrations?: MigrationManifest;
  /** Top-level keys that reset to their initial value at each launch. */
  transientKeys?: (keyof State & string)[];
}

/**
 * Stores `slice` under its own key, `godwit:<slice name>`. If that value cannot be parsed or
 * migrated, the slice starts from its initial state and no other slice is affected.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { version, migrations = {}, transientKeys }: PersistOptions<State>,
): (storage: KeyValueStorage) => Reducer<State & { _persist: unknown }> {
  return storage =>
    persistReducer(
      {
        key: slice.name,
        keyPrefix: 'godwit:',
        storage,
        version,
        migrate: createMigrate(migrations),
        blacklist: transientKeys,
        // After the default 5 s timeout, redux-persist overwrites the data that it has not read.
        timeout: 0,
      },
      slice.reducer,
    ) as Reducer<State & { _persist: unknown }>;
}
