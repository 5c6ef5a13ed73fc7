import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { EmptyState } from '../ui/EmptyState';

interface EmptyHistoryProps {
  isFiltered: boolean;
  hasActiveOrders: boolean;
  onResetFilter: () => void;
  onFindCafe: () => void;
}

export function EmptyHistory({
  isFiltered,
  hasActiveOrders,
  onResetFilter,
  onFindCafe,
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
    <EmptyState
      icon="receipt"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{ label: t('history.findCafe'), onPress: onFindCafe }}
    />
  );
}
