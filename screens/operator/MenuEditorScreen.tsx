import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CafeRequiredState } from '@/components/cafe/CafeRequiredState';
import { useColumnLayout } from '@/components/editor/useColumnLayout';
import { MenuEditorList } from '@/components/menuEditor/MenuEditorList';
import { StarterMenuButtons } from '@/components/menuEditor/StarterMenuButtons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { showErrorToast } from '@/components/ui/Toast';
import { useUser } from '@/contexts/UserContext';
import { useMenuWrite } from '@/hooks/menuEditor/useMenuWrite';
import { useOwnMenu } from '@/hooks/menuEditor/useOwnMenu';
import { useStarterMenu } from '@/hooks/menuEditor/useStarterMenu';
import { useNow } from '@/hooks/useNow';
import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { useLocale } from '@/locales/useLocale';

function EmptyMenu(): ReactNode {
  const { t } = useLocale();
  const { cafeId } = useUser();
  const starterMenu = useStarterMenu();
  if (cafeId === null) return <CafeRequiredState />;
  return (
    <Column align="center">
      <EmptyState
        illustration="croissant"
        title={t('menuEditor.emptyTitle')}
        message={t('menuEditor.emptyMessage')}
      />
      <StarterMenuButtons starterMenu={starterMenu} />
    </Column>
  );
}

export function MenuEditorScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { maxWidth } = useColumnLayout();
  const today = getBerlinDate(useNow(MINUTE_MS));
  const query = useOwnMenu();
  const write = useMenuWrite();
  const menu = query.data;
  const screenProps = { header: 'large', title: t('menuEditor.title'), maxWidth } as const;

  if (!menu?.length) {
    return (
      <Screen {...screenProps}>{menu ? <EmptyMenu /> : <QueryFallback query={query} />}</Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon="eye-outline"
        label={t('menuEditor.preview')}
        onPress={() => navigation.navigate('MenuPreview')}
      />
      <Button
        size="small"
        icon="add"
        label={t('menuEditor.add')}
        accessibilityLabel={t('menuEditor.addItem')}
        onPress={() => navigation.navigate('MenuItemEditor')}
      />
    </>
  );

  return (
    <Screen {...screenProps} actions={actions} scroll={false}>
      <MenuEditorList
        menu={menu}
        query={query}
        today={today}
        onOpenItem={(itemId) => navigation.navigate('MenuItemEditor', { itemId })}
        onChange={(changes) => void write.mutateAsync(changes).catch(showErrorToast)}
      />
    </Screen>
  );
}
