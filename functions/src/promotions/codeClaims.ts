import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Promotion } from '@/types/promotion';

import { getCollection } from '../core/collections';

/** Reserves a code at one café, or at all cafés if `cafeId` is null, until `endsAt`. */
interface CodeClaim extends Pick<Promotion, 'cafeId' | 'endsAt'> {
  code: string;
  promotionId: string;
}

function getClaims(db: Firestore): CollectionReference<CodeClaim> {
  return getCollection(db, collectionPaths.promotionCodes);
}

function getClaim(
  db: Firestore,
  cafeId: string | null,
  code: string,
): DocumentReference<CodeClaim> {
  return getClaims(db).doc(`${cafeId ?? 'app'}_${code}`);
}

/** Two cafés may use the same code, but no code may name two promotions at one checkout. */
export async function requireFreeCode(
  db: Firestore,
  transaction: Transaction,
  { id, cafeId, code }: Promotion,
  today: string,
): Promise<void> {
  if (code === null) return;
  const claimsAtAnyCafe = getClaims(db).where('code', '==', code).where('endsAt', '>=', today);
  const snapshots =
    cafeId === null
      ? (await transaction.get(claimsAtAnyCafe.limit(2))).docs
      : await transaction.getAll(getClaim(db, cafeId, code), getClaim(db, null, code));
  const isClaimed = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .some((claim) => claim.promotionId !== id && claim.endsAt >= today);
  if (isClaimed) throw new RequestError('promo_code_in_use', { field: 'code' });
}

export async function findOwnClaims(
  db: Firestore,
  transaction: Transaction,
  promotionId: string,
): Promise<DocumentReference[]> {
  const { docs } = await transaction.get(getClaims(db).where('promotionId', '==', promotionId));
  return docs.map((claim) => claim.ref);
}

export function writeClaim(db: Firestore, transaction: Transaction, promotion: Promotion): void {
  const { id: promotionId, cafeId, code, endsAt } = promotion;
  if (code === null) return;
  transaction.set(getClaim(db, cafeId, code), { cafeId, code, endsAt, promotionId });
}
