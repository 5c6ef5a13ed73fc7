import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { CafeRequiredState } from '@/components/cafe/CafeRequiredState';
import { CafePage } from '@/components/menu/CafePage';
import { ItemSheet } from '@/components/menu/ItemSheet';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { useOwnMenu } from '@/hooks/menuEditor/useOwnMenu';
import { useNow } from '@/hooks/useNow';
import { useOwnCafe } from '@/hooks/useOwnCafe';
import { useLocale } from '@/locales/useLocale';
import type { MenuItem } from '@/types/menu';

/** The customer's café page and item sheet, without a cart. */
export function MenuPreviewScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const now = useNow();
  const cafeQuery = useOwnCafe();
  const menuQuery = useOwnMenu();
  const [openItem, setOpenItem] = useState<MenuItem | null>(null);
  const { data: cafe } = cafeQuery;
  const { data: menu } = menuQuery;

  if (!cafe || !menu) {
    return (
      <Screen title={t('menuEditor.preview')}>
        {cafe === null ? (
          <CafeRequiredState />
        ) : (
          <QueryFallback query={cafe ? menuQuery : cafeQuery} />
        )}
      </Screen>
    );
  }

  const dismissSubmittedItem = (): void => {
    setOpenItem(null);
    showToast({ title: t('menuEditor.previewNotice'), tone: 'accent', icon: 'eye' });
  };

  return (
    <>
      <CafePage
        cafe={cafe}
        menu={menu}
        now={now}
        onPressItem={setOpenItem}
        onPressRating={() => navigation.navigate('CafeReviews', { cafeId: cafe.id })}
        bottomBar={
          <Button
            variant="light"
            icon="eye-off"
            label={t('menuEditor.closePreview')}
            onPress={goBack}
          />
        }
      />
      {openItem && (
        <ItemSheet
          item={openItem}
          now={now}
          onSubmit={dismissSubmittedItem}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}
