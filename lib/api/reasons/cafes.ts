export type CafeErrorReason = never;
