import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { EmptyState } from '../ui/EmptyState';
import { useGoBack } from '../ui/useGoBack';

export function OrderNotFound(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  return (
    <EmptyState
      illustration="espresso"
      icon="search"
      title={t('orderDetail.notFoundTitle')}
      message={t('orderDetail.notFoundMessage')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}
