import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { CafeIndexEntry } from '@/types/cafeIndex';

import { callFunction } from '../firebase/callFunction';
import { fetchDocuments, fetchPage, type Page, type PageCursor } from '../firebase/documents';

const INDEX_PAGE = { path: collectionPaths.cafeIndex, limit: 30 };
const POSTCODE_PATTERN = /^\d{5}$/;

/** Sorts after every character of a search key, which turns a range into a prefix match. */
const LAST_CHARACTER = '\uf8ff';

/** Names that start with `searchKey` come first, then names that contain all its words. */
async function fetchCafesByName(searchKey: string): Promise<CafeIndexEntry[]> {
  const words = searchKey.split(' ').sort((left, right) => right.length - left.length);
  const [prefixMatches, wordMatches] = await Promise.all([
    fetchDocuments<CafeIndexEntry>({
      ...INDEX_PAGE,
      where: [
        ['nameKey', '>=', searchKey],
        ['nameKey', '<', searchKey + LAST_CHARACTER],
      ],
    }),
    fetchDocuments<CafeIndexEntry>({
      ...INDEX_PAGE,
      where: [['nameWords', 'array-contains', words[0]]],
    }),
  ]);
  const furtherMatches = wordMatches.filter(
    ({ nameKey }) =>
      !nameKey.startsWith(searchKey) && words.every((word) => nameKey.includes(word)),
  );
  return [...prefixMatches, ...furtherMatches];
}

/** `searchKey` is a `toSearchKey` result: a name, a postcode, or empty for all cafés. */
export async function fetchCafeIndexPage(
  searchKey: string,
  cursor: PageCursor | null,
): Promise<Page<CafeIndexEntry>> {
  if (searchKey === '') return fetchPage({ ...INDEX_PAGE, orderBy: { nameKey: 'asc' } }, cursor);
  if (POSTCODE_PATTERN.test(searchKey)) {
    return fetchPage({ ...INDEX_PAGE, where: [['postcode', '==', searchKey]] }, cursor);
  }
  return { items: await fetchCafesByName(searchKey), nextCursor: null };
}

export function setCafeSuspended(
  input: CallableInput<'setCafeSuspended'>,
): Promise<CallableResponse<'setCafeSuspended'>> {
  return callFunction('setCafeSuspended', input);
}
