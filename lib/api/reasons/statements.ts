export type StatementErrorReason = 'month_not_over' | 'statement_changed';
