import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { Badge } from '../ui/Badge';

/** Renders nothing without a period to compare with. */
export function ChangeBadge({ changePercent }: { changePercent: number | null }): ReactNode {
  const { t } = useLocale();
  if (changePercent === null) return null;
  const text = t('statistics.change', { percent: Math.abs(changePercent) });
  if (changePercent > 0) return <Badge tone="success" icon="trending-up" label={`+${text}`} />;
  if (changePercent < 0) return <Badge tone="danger" icon="trending-down" label={`−${text}`} />;
  return <Badge label={`±${text}`} />;
}
