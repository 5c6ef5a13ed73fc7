export type StatementErrorReason = never;
