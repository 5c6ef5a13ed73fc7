export type ReferralErrorReason = never;
