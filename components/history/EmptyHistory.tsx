import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { FindCafeState } from '../menu/FindCafeState';
import { EmptyState } from '../ui/EmptyState';

interface EmptyHistoryProps {
  isFiltered: boolean;
  hasActiveOrders: boolean;
  onResetFilter: () => void;
}

export function EmptyHistory({
  isFiltered,
  hasActiveOrders,
  onResetFilter,
}: EmptyHistoryProps): ReactNode {
  const { t } = useLocale();
  if (isFiltered) {
    return (
      <EmptyState
        illustration="filter"
        icon="funnel"
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
        action={{ label: t('history.resetFilters'), onPress: onResetFilter }}
      />
    );
  }
  if (hasActiveOrders) {
    return (
      <EmptyState
        icon="receipt"
        title={t('history.noPastOrdersTitle')}
        message={t('history.noPastOrdersMessage')}
      />
    );
  }
  return (
    <FindCafeState
      icon="receipt"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );
}
