import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import type { PromotionScope } from '@/lib/api/promotions';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Promotion } from '@/types/promotion';

import { writeAuditEntry } from '../core/audit';
import type { Actor } from '../core/authorization';
import { getPromotions } from '../core/collections';
import type { ServerContext } from '../core/context';
import { removePromotion, writePromotion } from './writePromotion';

/** Returns the `cafeId` of the promotions that `actor` manages in `scope`; null is app-wide. */
function authorizeScope(actor: Actor, scope: PromotionScope): string | null {
  if (scope === 'app') {
    if (!actor.isAdmin) throw new RequestError('forbidden');
    return null;
  }
  if (actor.role !== 'operator') throw new RequestError('forbidden');
  if (actor.cafeId === null) throw new RequestError('cafe_required');
  return actor.cafeId;
}

/** Returns undefined for an unused id, and refuses a promotion that `cafeId` does not own. */
async function readOwnPromotion(
  { db }: ServerContext,
  transaction: Transaction,
  cafeId: string | null,
  promotionId: string,
): Promise<Promotion | undefined> {
  const promotion = (await transaction.get(getPromotions(db).doc(promotionId))).data();
  if (promotion && promotion.cafeId !== cafeId) throw new RequestError('promotion_not_found');
  return promotion;
}

/** Only app-wide promotions are an admin's records. */
function auditPromotion(
  context: ServerContext,
  transaction: Transaction,
  actor: Actor,
  promotion: Promotion,
  action: 'promotion_saved' | 'promotion_deleted',
): void {
  if (promotion.cafeId !== null) return;
  writeAuditEntry(context, transaction, actor, {
    recordPath: `${collectionPaths.promotions}/${promotion.id}`,
    action,
    detail: promotion.code ?? '',
  });
}

export function savePromotion(
  context: ServerContext,
  actor: Actor,
  { scope, promotionId, ...terms }: CallableRequest<'savePromotion'>,
): Promise<CallableResponse<'savePromotion'>> {
  const cafeId = authorizeScope(actor, scope);
  return context.db.runTransaction(async (transaction) => {
    const previous = await readOwnPromotion(context, transaction, cafeId, promotionId);
    if (terms.endsAt !== previous?.endsAt && terms.endsAt < getBerlinDate(context.now())) {
      throw new RequestError('end_in_past', { field: 'endsAt' });
    }
    const promotion: Promotion = {
      ...terms,
      id: promotionId,
      cafeId,
      maxUsesPerCustomer: scope === 'app' ? terms.maxUsesPerCustomer : null,
      budgetCents: scope === 'app' ? terms.budgetCents : null,
      useCount: previous?.useCount ?? 0,
      discountedCents: previous?.discountedCents ?? 0,
      createdAt: previous?.createdAt ?? context.now(),
    };
    await writePromotion(context, transaction, promotion);
    auditPromotion(context, transaction, actor, promotion, 'promotion_saved');
    return { promotion };
  });
}

export function setPromotionActive(
  context: ServerContext,
  actor: Actor,
  { scope, promotionId, active }: CallableRequest<'setPromotionActive'>,
): Promise<CallableResponse<'setPromotionActive'>> {
  const cafeId = authorizeScope(actor, scope);
  return context.db.runTransaction(async (transaction) => {
    const previous = await readOwnPromotion(context, transaction, cafeId, promotionId);
    if (!previous) throw new RequestError('promotion_not_found');
    const promotion = { ...previous, active };
    await writePromotion(context, transaction, promotion);
    auditPromotion(context, transaction, actor, promotion, 'promotion_saved');
    return { promotion };
  });
}

/** Orders refer to a used promotion, so it can only be switched off. Repeating the call is safe. */
export function deletePromotion(
  context: ServerContext,
  actor: Actor,
  { scope, promotionId }: CallableRequest<'deletePromotion'>,
): Promise<CallableResponse<'deletePromotion'>> {
  const cafeId = authorizeScope(actor, scope);
  return context.db.runTransaction(async (transaction) => {
    const promotion = await readOwnPromotion(context, transaction, cafeId, promotionId);
    if (!promotion) return { promotionId };
    if (promotion.useCount > 0) throw new RequestError('promotion_already_used');
    await removePromotion(context, transaction, promotion);
    auditPromotion(context, transaction, actor, promotion, 'promotion_deleted');
    return { promotionId };
  });
}
