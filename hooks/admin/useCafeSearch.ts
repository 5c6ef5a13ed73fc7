import { toSearchKey } from '@/lib/text';
import { fetchCafeIndexPage } from '@/services/admin/cafes';
import type { CafeIndexEntry } from '@/types/cafeIndex';

import { useDebouncedValue } from '../useDebouncedValue';
import { type PagedResult, usePagedQuery } from '../usePagedQuery';

const DEBOUNCE_MS = 250;

/** Blank `text` lists all cafés by name. */
export function useCafeSearch(text: string): PagedResult<CafeIndexEntry> {
  const searchKey = useDebouncedValue(toSearchKey(text), DEBOUNCE_MS);
  return usePagedQuery(['adminCafes', searchKey], (cursor) =>
    fetchCafeIndexPage(searchKey, cursor),
  );
}
