import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod/v3';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const KEY_PREFIX = 'vorbohne.';

interface PersistedStoreOptions<State> {
  name: string;
  /** Raising it requires `migrate`: data stored by a release must open in every later one. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  schema: z.ZodType<State, z.ZodTypeDef, unknown>;
  initialState: NoInfer<State>;
}

// Reads are served from memory, so that a store in a lazily loaded module hydrates synchronously.
const storedValues = new Map<string, string | null>();
const resetCallbacks = new Set<() => void>();
const rehydrateCallbacks = new Set<() => unknown>();
let lastWrite = Promise.resolve();

const storage: StateStorage = {
  getItem: (key) => storedValues.get(key) ?? null,
  setItem: async (key, value) => {
    if (storedValues.get(key) === value) return;
    storedValues.set(key, value);
    lastWrite = AsyncStorage.setItem(key, value);
    await lastWrite;
  },
  removeItem: async (key) => {
    storedValues.delete(key);
    await AsyncStorage.removeItem(key);
  },
};

/** Must complete before the first render. */
export async function loadPersistedStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const [key, value] of await AsyncStorage.multiGet(keys)) storedValues.set(key, value);
  for (const rehydrate of rehydrateCallbacks) rehydrate();
}

/** Resolves when every change so far is on disk. AsyncStorage runs its writes in order. */
export function waitForPersistedWrites(): Promise<void> {
  return lastWrite;
}

/** Resets every store and deletes its stored value, also for stores that are not loaded. */
export async function clearPersistedStores(): Promise<void> {
  for (const reset of resetCallbacks) reset();
  await Promise.all([...storedValues.keys()].map((key) => storage.removeItem(key)));
}

/** Creates a zustand store that survives a restart and is cleared on sign-out. */
export function createPersistedStore<State extends object>({
  name,
  version,
  migrate,
  schema,
  initialState,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: KEY_PREFIX + name,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
    }),
  );
  resetCallbacks.add(() => store.setState(initialState, true));
  rehydrateCallbacks.add(store.persist.rehydrate);
  return store;
}
