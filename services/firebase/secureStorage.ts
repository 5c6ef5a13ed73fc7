import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import pLimit from 'p-limit';

// Some keychains reject values above 2,048 bytes, and a Firebase session is about that size.
// 500 code points are at most 2,000 bytes.
const CHUNK_PATTERN = /[^]{1,500}/gu;

/** Stored under the value's own key. */
interface Manifest {
  slot: 0 | 1;
  chunkCount: number;
}

/** SecureStore allows only letters, digits, ".", "-" and "_"; Firebase's key has ":" and "[]". */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

function getChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}.${slot}.${index}`);
}

function writeEntry(key: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

async function readManifest(key: string): Promise<Manifest | null> {
  return JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null');
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  const chunkKeys = manifest ? getChunkKeys(key, manifest) : [];
  await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)));
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (!manifest) return null;
  const chunks = await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Writes to the unused slot and then switches to it, so an interrupted write loses nothing. */
async function writeValue(key: string, value: string): Promise<void> {
  const previousManifest = await readManifest(key);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const manifest: Manifest = {
    slot: previousManifest?.slot === 0 ? 1 : 0,
    chunkCount: chunks.length,
  };
  await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey, index) => writeEntry(chunkKey, chunks[index] ?? '')),
  );
  await writeEntry(key, JSON.stringify(manifest));
  await deleteChunks(key, previousManifest);
}

async function deleteValue(key: string): Promise<void> {
  await deleteChunks(key, await readManifest(key));
  await SecureStore.deleteItemAsync(key);
}

const runExclusively = pLimit(1);

/** Stores values of any size and key in SecureStore. */
export const secureStorage: ReactNativeAsyncStorage = {
  getItem: (key) => runExclusively(readValue, encodeKey(key)),
  setItem: (key, value) => runExclusively(writeValue, encodeKey(key), value),
  removeItem: (key) => runExclusively(deleteValue, encodeKey(key)),
};
