import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createCsv } from '@/lib/csv';
import type { Statement } from '@/lib/statements/statements';
import { createStatementRows } from '@/lib/statements/statementTable';
import { normalizeText } from '@/lib/text';
import { useLocale } from '@/locales/useLocale';
import { shareTextFile } from '@/services/shareFile';
import type { DailyTotals } from '@/types/statistics';

interface StatementExport {
  cafeName: string;
  statement: Statement;
  days: readonly DailyTotals[];
}

export function useStatementExport(): UseMutationResult<void, Error, StatementExport> {
  const { t, language } = useLocale();
  return useMutation({
    mutationFn: ({ cafeName, statement, days }) => {
      const cafe = normalizeText(cafeName).replaceAll(' ', '-');
      const fileName = t('statement.fileName', { cafe, month: statement.month });
      const rows = createStatementRows(statement, days, t, language);
      return shareTextFile(fileName, createCsv(rows), 'text/csv');
    },
  });
}
