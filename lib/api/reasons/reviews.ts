export type ReviewErrorReason = never;
