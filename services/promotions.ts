import type { CallableInput } from '@/lib/api/callables';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Promotion } from '@/types/promotion';

import { callFunction } from './firebase/callFunction';
import { fetchDocuments, fetchPage, type Page, type PageCursor } from './firebase/documents';

const PAGE_SIZE = 30;

// A null `cafeId` selects the app-wide promotions.

/** Sorted by last day, which lists every current promotion before the ended ones. */
export function fetchPromotionPage(
  cafeId: string | null,
  cursor: PageCursor | null,
): Promise<Page<Promotion>> {
  return fetchPage(
    {
      path: collectionPaths.promotions,
      where: [['cafeId', '==', cafeId]],
      orderBy: { endsAt: 'desc' },
      limit: PAGE_SIZE,
    },
    cursor,
  );
}

/** Uses a query, because the rules refuse to get a promotion that does not exist. */
export async function fetchPromotion(
  cafeId: string | null,
  promotionId: string,
): Promise<Promotion | null> {
  const [promotion] = await fetchDocuments<Promotion>({
    path: collectionPaths.promotions,
    where: [
      ['cafeId', '==', cafeId],
      ['id', '==', promotionId],
    ],
    limit: 1,
  });
  return promotion ?? null;
}

export async function savePromotion(input: CallableInput<'savePromotion'>): Promise<void> {
  await callFunction('savePromotion', input);
}

export async function setPromotionActive(
  input: CallableInput<'setPromotionActive'>,
): Promise<void> {
  await callFunction('setPromotionActive', input);
}

export async function deletePromotion(input: CallableInput<'deletePromotion'>): Promise<void> {
  await callFunction('deletePromotion', input);
}
