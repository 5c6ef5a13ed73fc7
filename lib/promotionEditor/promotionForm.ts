import { z } from 'zod/v3';

import type { Discount, Promotion } from '@/types/promotion';
import type { Language } from '@/types/user';

import { isValidDiscount, promotionRequests, type PromotionScope } from '../api/promotions';
import { addDays } from '../berlinTime';
import { formatPriceInput } from '../menuEditor/priceInput';
import { parseEuros } from '../money';

const DEFAULT_DAY_COUNT = 14;

export interface PromotionValues extends Pick<
  Promotion,
  'kind' | 'startsAt' | 'endsAt' | 'active'
> {
  scope: PromotionScope;
  promotionId: string;
  /** Typed text, like `budgetCents`. Both are named like the request's fields that they become. */
  value: string;
  hasCode: boolean;
  code: string;
  maxUsesPerCustomer: number;
  budgetCents: string;
}

/** Accepts "10", "10 %" and "10,0". */
function parsePercentage(text: string): number | null {
  const match = /^(\d{1,3})(?:[.,]0{1,2})?\s*%?$/.exec(text.normalize('NFKC').trim());
  return match && Number(match[1]);
}

/** Returns null unless `text` is a valid discount of `kind`. */
export function parseDiscount(kind: Discount['kind'], text: string): Discount | null {
  const discount = {
    kind,
    value: (kind === 'percent' ? parsePercentage(text) : parseEuros(text)) ?? 0,
  };
  return isValidDiscount(discount) ? discount : null;
}

/** Text that does not parse becomes 0, which the request schema refuses at the same field. */
export const promotionFormSchema = z
  .custom<PromotionValues>()
  .transform(({ hasCode, ...values }) => ({
    ...values,
    value: parseDiscount(values.kind, values.value)?.value ?? 0,
    code: hasCode ? values.code : null,
    budgetCents: parseEuros(values.budgetCents),
  }))
  .pipe(promotionRequests.savePromotion);

export function createPromotionValues(
  scope: PromotionScope,
  promotionId: string,
  today: string,
): PromotionValues {
  return {
    scope,
    promotionId,
    kind: 'percent',
    value: '',
    hasCode: scope === 'app',
    code: '',
    startsAt: today,
    endsAt: addDays(today, DEFAULT_DAY_COUNT - 1),
    active: true,
    maxUsesPerCustomer: 1,
    budgetCents: '',
  };
}

export function toPromotionValues(promotion: Promotion, language: Language): PromotionValues {
  const { id, cafeId, kind, value, code, startsAt, endsAt, active, budgetCents } = promotion;
  return {
    scope: cafeId === null ? 'app' : 'cafe',
    promotionId: id,
    kind,
    value: kind === 'percent' ? String(value) : formatPriceInput(value, language),
    hasCode: code !== null,
    code: code ?? '',
    startsAt,
    endsAt,
    active,
    maxUsesPerCustomer: promotion.maxUsesPerCustomer ?? 1,
    budgetCents: budgetCents === null ? '' : formatPriceInput(budgetCents, language),
  };
}
