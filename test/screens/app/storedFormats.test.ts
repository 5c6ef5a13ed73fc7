import { readdirSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore, loadPersistedStores } from '@/store/persistedStore';

// What release 1.0.0 stores. Never edit it: a schema that cannot read it needs a migration.
import storedValues from './storedFormats/1.0.0.json';

jest.mock('@/store/persistedStore', () => {
  const actual = jest.requireActual('@/store/persistedStore');
  return { ...actual, createPersistedStore: jest.fn(actual.createPersistedStore) };
});

function getStoreState(name: string) {
  const { calls, results } = jest.mocked(createPersistedStore).mock;
  return results[calls.findIndex(([options]) => options.name === name)].value.getState();
}

beforeAll(async () => {
  await AsyncStorage.multiSet(
    Object.entries(storedValues).map(([name, value]) => [
      `vorbohne.${name}`,
      JSON.stringify(value),
    ]),
  );
  await loadPersistedStores();
  for (const fileName of readdirSync('store')) jest.requireActual(`@/store/${fileName}`);
});

test.each(Object.entries(storedValues))(
  'the %s store of release 1.0.0 opens whole',
  (name, { state }) => {
    expect(getStoreState(name)).toMatchObject(state);
  },
);
