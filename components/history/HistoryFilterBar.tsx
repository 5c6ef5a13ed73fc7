import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import {
  DEFAULT_FILTER,
  type HistoryFilter,
  isDefaultFilter,
  type StatusFilter,
} from '@/lib/history/historyFilter';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';

import { Chip } from '../ui/Chip';
import { HorizontalList } from '../ui/HorizontalList';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsWide } from '../ui/useIsWide';
import type { FilterField } from './FilterSheet';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  /** The name for `filter.cafeId`, once it is known. */
  cafeName: string | undefined;
  onChange: (changes: Partial<HistoryFilter>) => void;
  onOpenSheet: (field: FilterField) => void;
}

/** A wide window wraps the chips, because a mouse cannot drag the row sideways. */
function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return useIsWide() ? <Row wrap>{children}</Row> : <HorizontalList>{children}</HorizontalList>;
}

export function HistoryFilterBar({
  filter,
  cafeName,
  onChange,
  onOpenSheet,
}: HistoryFilterBarProps): ReactNode {
  const { t, language } = useLocale();
  const renderStatusChip = (status: StatusFilter): ReactNode => (
    <Chip
      label={t(`history.statusFilters.${status}`)}
      selected={filter.status === status}
      onPress={() => onChange({ status })}
    />
  );
  const renderSheetChip = (field: FilterField, label: string): ReactNode => (
    <Chip
      role="button"
      trailingIcon="caret-down"
      label={label}
      selected={!!filter[field]}
      onPress={() => onOpenSheet(field)}
    />
  );
  // Selected chips can be scrolled out of view, and Spending sets them too.
  const summaryParts = [
    filter.status !== 'all' && t(`history.statusFilters.${filter.status}`),
    filter.cafeId && (cafeName ?? t('history.cafe')),
    filter.month &&
      t('history.upToMonth', { month: formatDate(filter.month, 'monthYear', language) }),
  ];

  return (
    <Column style={styles.bar}>
      <ChipRow>
        {renderStatusChip('all')}
        {renderStatusChip('collected')}
        {renderStatusChip('refunded')}
        {renderSheetChip('cafeId', t('history.cafe'))}
        {renderSheetChip('month', t('history.month'))}
        {renderStatusChip('discounted')}
        {renderStatusChip('cancelled')}
      </ChipRow>
      {!isDefaultFilter(filter) && (
        <Row>
          <Icon name="funnel" size={14} color="accent" />
          <Text variant="support" color="secondary" numberOfLines={2} grow>
            {summaryParts.filter(Boolean).join(' · ')}
          </Text>
          <IconButton
            plain
            icon="close-circle"
            color="muted"
            label={t('history.clearFilters')}
            onPress={() => onChange(DEFAULT_FILTER)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
