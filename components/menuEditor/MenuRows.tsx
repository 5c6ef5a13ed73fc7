import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isItemOrderable } from '@/lib/menu';
import {
  type AvailabilityStatus,
  getAvailabilityStatus,
  type SharedOption,
} from '@/lib/menuEditor/availability';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { MenuItem } from '@/types/menu';

import { ItemTile } from '../illustrations/ItemTile';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function AvailabilityBadge({ status }: { status: AvailabilityStatus }): ReactNode {
  const { t } = useLocale();
  if (status === 'available') return null;
  return (
    <Badge label={t(`menuEditor.status.${status}`)} tone={status === 'off' ? 'muted' : 'pending'} />
  );
}

interface ItemRowProps {
  item: MenuItem;
  today: string;
  onPress: () => void;
  control: ReactNode;
}

export function ItemRow({ item, today, onPress, control }: ItemRowProps): ReactNode {
  const { t, language } = useLocale();
  const status = getAvailabilityStatus(item, today);
  const price = formatEuros(item.priceCents, language);
  const isBlockedByOptions = status === 'available' && !isItemOrderable(item, today);
  const statusText = t(
    isBlockedByOptions ? 'menuEditor.blockedByOptions' : `menuEditor.status.${status}`,
  );
  return (
    <Card gap="xs" style={styles.card}>
      <Touchable
        label={[item.name, price, statusText].join(', ')}
        onPress={onPress}
        style={styles.item}
      >
        <ItemTile illustration={item.illustration} imageUrl={item.imageUrl} size={52} />
        <Column grow align="flex-start" style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="support" color="muted" numberOfLines={1}>
            <Text variant="strong" color="secondary" numeric>
              {price}
            </Text>
            {item.optionGroups.map(({ label }) => ` · ${label}`).join('')}
          </Text>
          {isBlockedByOptions ? (
            <Badge label={statusText} tone="pending" />
          ) : (
            <AvailabilityBadge status={status} />
          )}
        </Column>
      </Touchable>
      {control}
    </Card>
  );
}

export function SharedOptionRow({
  option,
  control,
}: {
  option: SharedOption;
  control: ReactNode;
}): ReactNode {
  const { t } = useLocale();
  const itemCount = option.statuses.length;
  const offStatuses = option.statuses.filter((status) => status !== 'available');
  const isPartlyOff = offStatuses.length > 0 && offStatuses.length < itemCount;
  return (
    <Card gap="sm" style={[styles.card, styles.optionCard]}>
      <Column grow align="flex-start" style={styles.texts}>
        <Text variant="rowTitle">{option.label}</Text>
        <Text variant="support" color="muted">
          {t('menuEditor.itemCount', { count: itemCount })}
        </Text>
        {isPartlyOff ? (
          <Badge
            tone="pending"
            label={t('menuEditor.partlyOff', { offCount: offStatuses.length, itemCount })}
          />
        ) : (
          <AvailabilityBadge status={offStatuses[0] ?? 'available'} />
        )}
      </Column>
      {control}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  optionCard: { paddingLeft: spacing.lg },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { gap: 2 },
});
