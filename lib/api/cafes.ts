export const cafeRequests = {};

export type CafeResponses = Record<never, never>;
