import { limit, orderBy, query, where } from 'firebase/firestore';

import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { CafeIndexEntry } from '@/types/cafeIndex';

import { callFunction } from '../firebase/callFunction';
import {
  fetchDocuments,
  fetchPage,
  getCollection,
  type Page,
  type PageCursor,
} from '../firebase/documents';

const PAGE_SIZE = 30;
const POSTCODE_PATTERN = /^\d{5}$/;

/** Sorts after every character of a search key, which turns a range into a prefix match. */
const LAST_CHARACTER = '\uf8ff';

/** Names that start with `searchKey` come first, then names that contain all its words. */
async function fetchCafesByName(searchKey: string): Promise<CafeIndexEntry[]> {
  const cafeIndex = query(
    getCollection<CafeIndexEntry>(collectionPaths.cafeIndex),
    limit(PAGE_SIZE),
  );
  const words = searchKey.split(' ').sort((left, right) => right.length - left.length);
  const [prefixMatches, wordMatches] = await Promise.all([
    fetchDocuments(
      query(
        cafeIndex,
        where('nameKey', '>=', searchKey),
        where('nameKey', '<', searchKey + LAST_CHARACTER),
      ),
    ),
    fetchDocuments(query(cafeIndex, where('nameWords', 'array-contains', words[0]))),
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
  const cafeIndex = getCollection<CafeIndexEntry>(collectionPaths.cafeIndex);
  if (searchKey === '') return fetchPage(query(cafeIndex, orderBy('nameKey')), PAGE_SIZE, cursor);
  if (POSTCODE_PATTERN.test(searchKey)) {
    return fetchPage(query(cafeIndex, where('postcode', '==', searchKey)), PAGE_SIZE, cursor);
  }
  return { items: await fetchCafesByName(searchKey), nextCursor: null };
}

export function setCafeSuspended(
  input: CallableInput<'setCafeSuspended'>,
): Promise<CallableResponse<'setCafeSuspended'>> {
  return callFunction('setCafeSuspended', input);
}
