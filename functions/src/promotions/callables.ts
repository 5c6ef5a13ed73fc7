import type { promotionRequests } from '@/lib/api/promotions';

import type { Callables } from '../core/callable';

export const promotionCallables: Callables<keyof typeof promotionRequests> = {};
