import type { StatementErrorReason } from '@/lib/api/reasons/statements';

import type { statisticsTexts as englishTexts } from '../en/statistics';

export const statisticsTexts: typeof englishTexts = {};

export const statisticsErrors: Record<StatementErrorReason, string> = {};
