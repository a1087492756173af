import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { MemoryStorage } from '../../test/MemoryStorage';
import { persistSlice } from './persistSlice';

const counterSlice = createSlice({
  name: 'counter',
  initialState: { count: 0, isDirty: false },
  reducers: { incremented: state => ({ count: state.count + 1, isDirty: true }) },
});

function loadStore(storage, options) {
  const store = configureStore({
    reducer: persistSlice(counterSlice, options)(storage),
    middleware: () => [],
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}

async function createStorageWithCountOne(options) {
  const storage = new MemoryStorage();
  const { store, persistor } = await loadStore(storage, options);
  store.dispatch(counterSlice.actions.incremented());
  await persistor.flush();
  return storage;
}

it('restores the stored state', async () => {
  const storage = await createStorageWithCountOne({ version: 1 });

  const { store } = await loadStore(storage, { version: 1 });

  expect(store.getState().count).toBe(1);
});

it('resets transient keys', async () => {
  const options = { version: 1, transientKeys: ['isDirty'] };
  const storage = await createStorageWithCountOne(options);

  const { store } = await loadStore(storage, options);

  expect(store.getState().isDirty).toBe(false);
});

describe('with writeIntervalMs', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('writes the changes within one interval together', async () => {
    const storage = new MemoryStorage();
    const { store } = await loadStore(storage, { version: 1, writeIntervalMs: 500 });
    await jest.runAllTimersAsync();
    const setItem = jest.spyOn(storage, 'setItem');

    store.dispatch(counterSlice.actions.incremented());
    await jest.advanceTimersByTimeAsync(100);
    store.dispatch(counterSlice.actions.incremented());
    await jest.runAllTimersAsync();

    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

it('applies each later migration in order', async () => {
  const storage = await createStorageWithCountOne({ version: 1 });

  const { store } = await loadStore(storage, {
    version: 3,
    migrations: {
      2: state => ({ ...state, count: state.count + 1 }),
      3: state => ({ ...state, count: state.count * 10 }),
    },
  });

  expect(store.getState().count).toBe(20);
});

it.each(['{"count":"1', 'null', '{"count":"{"}'])(
  'starts from the initial state when the stored value is %s',
  async storedValue => {
    const storage = new MemoryStorage();
    await storage.setItem('godwit:counter', storedValue);

    const { store } = await loadStore(storage, { version: 1 });

    expect(store.getState().count).toBe(0);
  },
);
