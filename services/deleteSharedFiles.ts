import { Paths } from 'expo-file-system';

const SHARED_FILE_PATTERN = /\.(csv|json|pdf)$/;

/** Exports and receipts are shared from the cache directory, where they would outlive a session. */
export function deleteSharedFiles(): void {
  for (const entry of Paths.cache.list()) {
    if (SHARED_FILE_PATTERN.test(entry.name)) entry.delete();
  }
}
