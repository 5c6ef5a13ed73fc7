import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardColumnName } from '@/lib/board/columns';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import type { Ticket } from '@/types/order';

import { Icon, type IconName } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useBottomInset } from '../ui/useBottomInset';
import { NEW_ORDERS_BAR_HEIGHT } from './NewOrdersBar';

const EMPTY_ICONS: Record<BoardColumnName, IconName> = {
  paid: 'notifications-outline',
  preparing: 'cafe-outline',
  ready: 'bag-handle-outline',
  collected: 'checkmark-done-outline',
};

interface TicketColumnProps {
  name: BoardColumnName;
  tickets: readonly Ticket[];
  renderTicket: (ticket: Ticket) => ReactElement;
}

function EmptyColumn({ name }: { name: BoardColumnName }): ReactNode {
  const { t } = useLocale();
  return (
    <Column align="center" justify="center" gap="sm" style={styles.empty}>
      <Icon name={EMPTY_ICONS[name]} size={28} color="muted" />
      <Text variant="support" color="muted" align="center">
        {t(`board.emptyColumns.${name}`)}
      </Text>
    </Column>
  );
}

export function TicketColumn({ name, tickets, renderTicket }: TicketColumnProps): ReactNode {
  const { t } = useLocale();
  const paddingBottom = useBottomInset() + NEW_ORDERS_BAR_HEIGHT;
  return (
    <Column grow role="region" aria-label={t(`board.columns.${name}`)}>
      <FlashList
        data={tickets}
        keyExtractor={(ticket) => ticket.id}
        renderItem={({ item }) => <View style={styles.item}>{renderTicket(item)}</View>}
        ListEmptyComponent={<EmptyColumn name={name} />}
        // The default would keep an earlier pickup, which is added at the top, out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={{ paddingBottom }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  empty: {
    minHeight: 148,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
