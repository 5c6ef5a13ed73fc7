import type { ReactNode } from 'react';

import type { Statement } from '@/lib/statements/statements';
import { useLocale } from '@/locales/useLocale';
import type { Tone } from '@/theme/colors';

import { Badge } from '../ui/Badge';

const TONES: Record<Statement['status'], Tone> = {
  running: 'accent',
  open: 'pending',
  settled: 'success',
};

export function StatementStatusBadge({ status }: Pick<Statement, 'status'>): ReactNode {
  const { t } = useLocale();
  return <Badge tone={TONES[status]} label={t(`statement.statuses.${status}`)} />;
}
