import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { CafeRequiredState } from '@/components/cafe/CafeRequiredState';
import { EditorColumns } from '@/components/editor/EditorColumns';
import { EditorFallback } from '@/components/editor/EditorFallback';
import { EditorScreen } from '@/components/editor/EditorScreen';
import { CopyGroupSheet } from '@/components/menuEditor/CopyGroupSheet';
import { ItemDetails } from '@/components/menuEditor/ItemDetails';
import { AllergenField } from '@/components/menuEditor/ItemFields';
import { OptionGroupsSection } from '@/components/menuEditor/OptionGroupsSection';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/form/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { useUser } from '@/contexts/UserContext';
import { useMenuWrite } from '@/hooks/menuEditor/useMenuWrite';
import { useOwnMenu } from '@/hooks/menuEditor/useOwnMenu';
import { useNow } from '@/hooks/useNow';
import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { MAX_MENU_ITEMS } from '@/lib/menu';
import { getItemChange, type ItemChange } from '@/lib/menuEditor/itemChanges';
import { createItemValues, itemFormSchema, toItemValues } from '@/lib/menuEditor/itemForm';
import { useLocale } from '@/locales/useLocale';
import type { MenuItem, OptionGroup } from '@/types/menu';
import type { ScreenProps } from '@/types/routes';

interface ItemFormProps {
  cafeId: string;
  menu: readonly MenuItem[];
  /** The item as it was when the form opened. Without it, the form creates one. */
  original: MenuItem | undefined;
}

function ItemForm({ cafeId, menu, original }: ItemFormProps): ReactNode {
  const { t, language } = useLocale();
  const today = getBerlinDate(useNow(MINUTE_MS));
  const save = useMenuWrite();
  const deletion = useMenuWrite();
  const copy = useMenuWrite();
  const [groupToCopy, setGroupToCopy] = useState<OptionGroup | null>(null);
  const [defaultValues] = useState(() =>
    original ? toItemValues(original, language) : createItemValues(randomUUID(), cafeId),
  );
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues });
  const otherItems = menu.filter(({ id }) => id !== defaultValues.id);

  const saveItem = (item: MenuItem): void =>
    save.mutate([getItemChange(original, item, menu)], {
      onSuccess: () => showToast({ title: t('itemEditor.saved', { name: item.name }) }),
    });

  const deleteItem = ({ id, name }: MenuItem): void => {
    const restoreItem = (): void =>
      void deletion.mutateAsync([{ id, deleted: false }]).catch(showErrorToast);
    deletion.mutate([{ id, deleted: true }], {
      onSuccess: () =>
        showToast({
          title: t('itemEditor.deleted', { name }),
          message: t('itemEditor.deletedHint'),
          action: { label: t('common.undo'), onPress: restoreItem },
        }),
      onError: showErrorToast,
    });
  };

  const closeCopySheet = (): void => {
    setGroupToCopy(null);
    copy.reset();
  };

  const saveCopies = (changes: ItemChange[]): void =>
    copy.mutate(changes, {
      onSuccess: () => {
        setGroupToCopy(null);
        showToast({ title: t('itemEditor.groupCopied') });
      },
    });

  return (
    <EditorScreen
      title={t(original ? 'itemEditor.editTitle' : 'itemEditor.createTitle')}
      form={form}
      saveLabel={t('itemEditor.save')}
      onSave={saveItem}
      isSaving={save.isPending}
      error={save.error}
      isFinished={save.isSuccess || deletion.isSuccess}
    >
      <EditorColumns>
        <ItemDetails isNew={!original} today={today} />
        <>
          <OptionGroupsSection
            today={today}
            onCopyGroup={otherItems.length > 0 ? setGroupToCopy : undefined}
          />
          <Section title={t('itemEditor.allergens')}>
            <Card>
              <AllergenField prefix="" />
              <FormTextField
                control={form.control}
                name="allergenNote"
                label={t('itemEditor.allergenNote')}
              />
            </Card>
          </Section>
          {original && (
            <Button
              size="small"
              variant="danger"
              icon="trash-outline"
              label={t('itemEditor.delete')}
              loading={deletion.isPending}
              onPress={() => deleteItem(original)}
            />
          )}
        </>
      </EditorColumns>
      {groupToCopy && (
        <CopyGroupSheet
          group={groupToCopy}
          targets={otherItems}
          isSaving={copy.isPending}
          error={copy.error}
          onCopy={saveCopies}
          onClose={closeCopySheet}
        />
      )}
    </EditorScreen>
  );
}

/** Decides from the menu at mount, so that a later change to the menu never unmounts the form. */
function ItemEditor({
  cafeId,
  menu,
  itemId,
}: Omit<ItemFormProps, 'original'> & { itemId?: string }): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const [initialMenu] = useState(menu);
  const original = initialMenu.find(({ id }) => id === itemId);
  const isNew = itemId === undefined;

  if (original || (isNew && initialMenu.length < MAX_MENU_ITEMS)) {
    return <ItemForm cafeId={cafeId} menu={menu} original={original} />;
  }
  const problem = isNew ? 'menuFull' : 'notFound';
  return (
    <Screen title={t('menuEditor.title')}>
      <EmptyState
        icon="alert"
        title={t(`itemEditor.${problem}.title`)}
        message={t(`itemEditor.${problem}.message`, { maxCount: MAX_MENU_ITEMS })}
        action={{ label: t('menuEditor.showItems'), onPress: goBack }}
      />
    </Screen>
  );
}

export function MenuItemEditorScreen({ route }: ScreenProps<'MenuItemEditor'>): ReactNode {
  const { t } = useLocale();
  const { cafeId } = useUser();
  const query = useOwnMenu();
  const itemId = route.params?.itemId;
  const title = t('menuEditor.title');

  if (cafeId === null) {
    return (
      <Screen title={title}>
        <CafeRequiredState />
      </Screen>
    );
  }
  if (query.data === undefined) return <EditorFallback title={title} query={query} />;
  return <ItemEditor key={itemId} cafeId={cafeId} menu={query.data} itemId={itemId} />;
}
