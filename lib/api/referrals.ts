export const referralRequests = {};

export type ReferralResponses = Record<never, never>;
