import type { ReactNode } from 'react';

import { AdminTabScreen } from '@/components/admin/AdminTabScreen';
import { useColumnLayout } from '@/components/editor/useColumnLayout';
import { useLocale } from '@/locales/useLocale';

import { PromotionList } from '../operator/PromotionList';

export function AdminPromotionsScreen(): ReactNode {
  const { t } = useLocale();
  const { maxWidth } = useColumnLayout();
  return (
    <AdminTabScreen title={t('promotionList.title')} maxWidth={maxWidth} scroll={false}>
      <PromotionList cafeId={null} />
    </AdminTabScreen>
  );
}
