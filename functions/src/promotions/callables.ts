import { promotionRequests } from '@/lib/api/promotions';

import { requireUser } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { deletePromotion, savePromotion, setPromotionActive } from './promotionActions';

// The required role depends on the request's `scope`; `authorizeScope` checks it.
export const promotionCallables: Callables<keyof typeof promotionRequests> = {
  savePromotion: defineCallable({
    schema: promotionRequests.savePromotion,
    authorize: requireUser,
    handle: savePromotion,
  }),
  setPromotionActive: defineCallable({
    schema: promotionRequests.setPromotionActive,
    authorize: requireUser,
    handle: setPromotionActive,
  }),
  deletePromotion: defineCallable({
    schema: promotionRequests.deletePromotion,
    authorize: requireUser,
    handle: deletePromotion,
  }),
};
