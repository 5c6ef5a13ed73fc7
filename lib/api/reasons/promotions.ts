export type PromotionErrorReason = never;
