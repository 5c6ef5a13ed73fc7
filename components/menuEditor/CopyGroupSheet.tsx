import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { groupMenuByCategory } from '@/lib/menu';
import type { ItemChange } from '@/lib/menuEditor/itemChanges';
import { copyGroup, getCopyEffect } from '@/lib/menuEditor/optionGroups';
import { toggleValue } from '@/lib/toggleValue';
import { useLocale } from '@/locales/useLocale';
import type { MenuItem, OptionGroup } from '@/types/menu';

import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/sheet/Sheet';

interface CopyGroupSheetProps {
  group: OptionGroup;
  targets: readonly MenuItem[];
  isSaving: boolean;
  error: unknown;
  onCopy: (changes: ItemChange[]) => void;
  onClose: () => void;
}

export function CopyGroupSheet({
  group,
  targets,
  isSaving,
  error,
  onCopy,
  onClose,
}: CopyGroupSheetProps): ReactNode {
  const { t } = useLocale();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const canReceiveGroup = (item: MenuItem): boolean =>
    ['adds', 'replaces'].includes(getCopyEffect(group, item));
  const selectedItems = targets.filter(
    (item) => selectedIds.includes(item.id) && canReceiveGroup(item),
  );

  const selectItems = (items: MenuItem[]): void =>
    setSelectedIds([...new Set([...selectedIds, ...items.map(({ id }) => id)])]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('itemEditor.copyGroupConfirm', { count: selectedItems.length })}
        disabled={selectedItems.length === 0}
        loading={isSaving}
        onPress={() => onCopy(selectedItems.map((item) => copyGroup(group, item, randomUUID)))}
      />
    </>
  );

  return (
    <Sheet
      title={t('itemEditor.copyGroupTitle', { name: group.label })}
      footer={footer}
      onClose={onClose}
    >
      {groupMenuByCategory(targets).map(({ category, items }) => {
        const title = t(`categories.${category}`);
        const selectAllButton = (
          <Button
            size="small"
            variant="link"
            label={t('common.all')}
            accessibilityLabel={`${t('common.all')}: ${title}`}
            onPress={() => selectItems(items)}
          />
        );
        return (
          <Section key={category} title={title} trailing={selectAllButton}>
            <ListGroup>
              {items.map((item) => (
                <ChoiceRow
                  key={item.id}
                  role="checkbox"
                  title={item.name}
                  subtitle={t(`itemEditor.copyEffects.${getCopyEffect(group, item)}`)}
                  selected={selectedItems.includes(item)}
                  disabled={!canReceiveGroup(item)}
                  onPress={() => setSelectedIds(toggleValue(selectedIds, item.id))}
                />
              ))}
            </ListGroup>
          </Section>
        );
      })}
    </Sheet>
  );
}
