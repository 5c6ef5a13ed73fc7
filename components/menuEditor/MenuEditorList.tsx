import { type ComponentProps, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isAvailableOn } from '@/lib/menu';
import {
  type AvailabilityStatus,
  setSharedOptionAvailability,
  toAvailability,
} from '@/lib/menuEditor/availability';
import { type ItemChange, moveItem } from '@/lib/menuEditor/itemChanges';
import { getItemRows, getOptionRows, type MenuEditorRow } from '@/lib/menuEditor/menuRows';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { MenuItem } from '@/types/menu';

import { GridCell } from '../editor/GridCell';
import { useColumnLayout } from '../editor/useColumnLayout';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { AvailabilitySheet } from './AvailabilitySheet';
import { ItemRow, SharedOptionRow } from './MenuRows';
import { MoveButtons } from './MoveButtons';

const VIEWS = ['items', 'options', 'order'] as const;

type SwitchableRow = Extract<MenuEditorRow, { type: 'item' | 'option' }>;

interface MenuEditorListProps {
  menu: readonly MenuItem[];
  /** Supplies the listener's error and its retry. */
  query: Omit<ComponentProps<typeof List>['query'], 'data'>;
  today: string;
  onOpenItem: (itemId: string) => void;
  onChange: (changes: ItemChange[]) => void;
}

function getRowName(row: SwitchableRow): string {
  return row.type === 'item' ? row.item.name : row.option.label;
}

/** A menu in three views: items and shared options with their switches, and the items' order. */
export function MenuEditorList({
  menu,
  query,
  today,
  onOpenItem,
  onChange,
}: MenuEditorListProps): ReactNode {
  const { t } = useLocale();
  const [view, setView] = useState<(typeof VIEWS)[number]>('items');
  const [rowToSwitchOff, setRowToSwitchOff] = useState<SwitchableRow | null>(null);
  const layout = useColumnLayout();
  const columnCount = view === 'order' ? 1 : layout.columnCount;
  const rows = useMemo(
    () => (view === 'options' ? getOptionRows(menu, today) : getItemRows(menu)),
    [view, menu, today],
  );

  const setStatus = (row: SwitchableRow, status: AvailabilityStatus): void => {
    const availability = toAvailability(status, today);
    onChange(
      row.type === 'item'
        ? [{ id: row.item.id, ...availability }]
        : setSharedOptionAvailability(menu, row.option.key, availability),
    );
    setRowToSwitchOff(null);
  };

  const renderControl = (row: SwitchableRow): ReactNode => {
    if (row.type === 'item' && view === 'order') {
      const { item, index, categoryItems } = row;
      return (
        <MoveButtons
          name={item.name}
          index={index}
          entryCount={categoryItems.length}
          onMove={(toIndex) => onChange(moveItem(categoryItems, index, toIndex))}
        />
      );
    }
    return (
      <Switch
        label={t('menuEditor.availableSwitch', { name: getRowName(row) })}
        value={
          row.type === 'item'
            ? isAvailableOn(row.item, today)
            : row.option.statuses.includes('available')
        }
        onChange={(isOn) => (isOn ? setStatus(row, 'available') : setRowToSwitchOff(row))}
      />
    );
  };

  const renderRow = ({ item: row }: { item: MenuEditorRow }): ReactElement => {
    if (row.type === 'category' || row.type === 'group') {
      return (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.heading}>
          {row.type === 'category' ? t(`categories.${row.category}`) : row.label}
        </Text>
      );
    }
    const control = renderControl(row);
    return (
      <GridCell index={row.index} columnCount={columnCount}>
        {row.type === 'item' ? (
          <ItemRow
            item={row.item}
            today={today}
            control={control}
            onPress={() => onOpenItem(row.item.id)}
          />
        ) : (
          <SharedOptionRow option={row.option} control={control} />
        )}
      </GridCell>
    );
  };

  const header = (
    <>
      <SegmentedControl
        label={t('menuEditor.view')}
        options={VIEWS.map((value) => ({ value, label: t(`menuEditor.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view !== 'items' && rows.length > 0 && (
        <Text variant="support" color="secondary">
          {t(`menuEditor.viewHints.${view}`)}
        </Text>
      )}
    </>
  );

  return (
    <>
      <List
        query={{ ...query, data: rows }}
        header={header}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        numColumns={columnCount}
        overrideItemLayout={(itemLayout, row) => {
          itemLayout.span = 'index' in row ? 1 : columnCount;
        }}
        empty={
          <EmptyState
            illustration="latte"
            icon="options"
            title={t('menuEditor.noOptionsTitle')}
            message={t('menuEditor.noOptionsMessage')}
            action={{ label: t('menuEditor.showItems'), onPress: () => setView('items') }}
          />
        }
      />
      {rowToSwitchOff && (
        <AvailabilitySheet
          name={getRowName(rowToSwitchOff)}
          onSelect={(status) => setStatus(rowToSwitchOff, status)}
          onClose={() => setRowToSwitchOff(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.sm } });
