import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { EmptyState } from '../ui/EmptyState';
import { useGoBack } from '../ui/useGoBack';

export function ReferralNotFound(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="search"
      title={t('referrals.detail.notFound')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}
