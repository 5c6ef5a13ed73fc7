import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CAFE_FILTERS, type CafeFilter } from '@/lib/discover/cafeFilters';
import type { SortOrder } from '@/lib/discover/cafeList';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';

import { Chip } from '../ui/Chip';
import { HorizontalList } from '../ui/HorizontalList';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ListControlsProps {
  title: string;
  filters: readonly CafeFilter[];
  sortOrder: SortOrder;
  onFiltersChange: (filters: CafeFilter[]) => void;
  onToggleSortOrder: () => void;
}

export function ListControls({
  title,
  filters,
  sortOrder,
  onFiltersChange,
  onToggleSortOrder,
}: ListControlsProps): ReactNode {
  const { t } = useLocale();
  const order = t(`discover.sortOrders.${sortOrder}`);

  const toggleFilter = (filter: CafeFilter): void =>
    onFiltersChange(
      filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter],
    );

  return (
    <Column>
      <Row>
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={2} grow>
          {title}
        </Text>
        <Touchable
          label={t('discover.changeSortOrder', { order })}
          haptic="tick"
          onPress={onToggleSortOrder}
          style={styles.sortButton}
        >
          <Text variant="support" color="muted">
            {order}
          </Text>
          <Icon name="swap-vertical" size={16} color="accent" />
        </Touchable>
      </Row>
      <HorizontalList>
        {CAFE_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="checkbox"
            label={t(`discover.filters.${filter}`)}
            selected={filters.includes(filter)}
            onPress={() => toggleFilter(filter)}
          />
        ))}
      </HorizontalList>
    </Column>
  );
}

const styles = StyleSheet.create({
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: layout.touchTarget,
  },
});
