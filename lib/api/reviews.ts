export const reviewRequests = {};

export type ReviewResponses = Record<never, never>;
