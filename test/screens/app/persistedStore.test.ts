import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import {
  clearPersistedStores,
  createPersistedStore,
  loadPersistedStores,
  waitForPersistedWrites,
} from '@/store/persistedStore';

const COUNTER_OPTIONS = {
  version: 1,
  schema: z.object({ count: z.number() }),
  initialState: { count: 0 },
};

async function loadStoredState(name: string, state: unknown) {
  await AsyncStorage.setItem(`vorbohne.${name}`, JSON.stringify({ state, version: 1 }));
  await loadPersistedStores();
}

test('a change is written with its version', async () => {
  createPersistedStore({ ...COUNTER_OPTIONS, name: 'written' }).setState({ count: 3 });
  await waitForPersistedWrites();

  expect(await AsyncStorage.getItem('vorbohne.written')).toBe('{"state":{"count":3},"version":1}');
});

test('a store created before loading receives its stored state', async () => {
  const store = createPersistedStore({ ...COUNTER_OPTIONS, name: 'early' });
  await loadStoredState('early', { count: 5 });

  expect(store.getState()).toEqual({ count: 5 });
});

test('a store created after loading starts with its stored state', async () => {
  await loadStoredState('late', { count: 7 });

  expect(createPersistedStore({ ...COUNTER_OPTIONS, name: 'late' }).getState()).toEqual({
    count: 7,
  });
});

test('state of an older version is migrated', async () => {
  await loadStoredState('migrated', { total: 9 });
  const migrate = (state) => ({ count: state.total });

  const store = createPersistedStore({ ...COUNTER_OPTIONS, name: 'migrated', version: 2, migrate });

  expect(store.getState()).toEqual({ count: 9 });
});

test('state that fails the schema gives the initial state', async () => {
  await loadStoredState('corrupt', { count: 'many' });

  expect(createPersistedStore({ ...COUNTER_OPTIONS, name: 'corrupt' }).getState()).toEqual({
    count: 0,
  });
});

test('clearing deletes the state of stores that were never loaded', async () => {
  await loadStoredState('unloaded', { count: 1 });

  await clearPersistedStores();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
