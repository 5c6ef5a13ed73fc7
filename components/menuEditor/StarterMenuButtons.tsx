import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StarterMenuAction } from '@/lib/cafe/setup';
import { useLocale } from '@/locales/useLocale';

import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { showErrorToast, showToast } from '../ui/Toast';

/** The two ways to fill an empty menu. */
export function StarterMenuButtons({ starterMenu }: { starterMenu: StarterMenuAction }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();

  const openAddedMenu = (): void => {
    showToast({
      title: t('menuEditor.starterMenuAdded'),
      message: t('menuEditor.starterMenuHint'),
    });
    navigation.navigate('OperatorTabs', { screen: 'MenuEditor' });
  };

  return (
    <Column gap="sm">
      <Button
        icon="sparkles"
        label={t('menuEditor.addStarterMenu')}
        loading={starterMenu.isPending}
        onPress={() => void starterMenu.add().then(openAddedMenu, showErrorToast)}
      />
      <Button
        variant="secondary"
        label={t('menuEditor.addOwnItem')}
        onPress={() => navigation.navigate('MenuItemEditor')}
      />
    </Column>
  );
}
