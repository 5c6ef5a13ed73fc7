import type { ReactNode } from 'react';

import { CafeRequiredState } from '@/components/cafe/CafeRequiredState';
import { useColumnLayout } from '@/components/editor/useColumnLayout';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/contexts/UserContext';
import { useLocale } from '@/locales/useLocale';

import { PromotionList } from './PromotionList';

export function PromotionsScreen(): ReactNode {
  const { t } = useLocale();
  const { cafeId } = useUser();
  const { maxWidth } = useColumnLayout();
  return (
    <Screen
      header="large"
      title={t('promotionList.title')}
      maxWidth={maxWidth}
      scroll={cafeId === null}
    >
      {cafeId === null ? <CafeRequiredState /> : <PromotionList cafeId={cafeId} />}
    </Screen>
  );
}
