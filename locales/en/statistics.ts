import type { StatementErrorReason } from '@/lib/api/reasons/statements';

export const statisticsTexts = {};

export const statisticsErrors: Record<StatementErrorReason, string> = {};
