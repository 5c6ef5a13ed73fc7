export const promotionRequests = {};

export type PromotionResponses = Record<never, never>;
