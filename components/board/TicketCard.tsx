import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getStartByTime, getTicketTiming } from '@/lib/board/ticketTiming';
import { formatTime } from '@/lib/dateFormat';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { Ticket } from '@/types/order';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TicketBadge } from './TicketBadge';
import { TicketLines } from './TicketLines';
import { getCustomerName, getTicketLabel } from './ticketText';

interface TicketCardProps {
  ticket: Ticket;
  prepMinutes: number;
  now: number;
  isNew: boolean;
  onSeen: (ticket: Ticket) => void;
  onAdvance: (ticket: Ticket) => void;
  onHandOver: (ticket: Ticket) => void;
  onOpenDetails: (ticket: Ticket) => void;
}

function getProgressText(ticket: Ticket, prepMinutes: number, t: TFunction): string {
  switch (ticket.status) {
    case 'paid':
      return t('ticket.startBy', { time: getStartByTime(ticket, prepMinutes) });
    case 'preparing':
      return t('ticket.startedAt', { time: ticket.statusTimes.preparing });
    case 'ready':
      return t('ticket.readySince', { time: ticket.statusTimes.ready });
    default:
      return t('ticket.total', { totalCents: ticket.totalCents });
  }
}

export const TicketCard = memo(function TicketCard({
  ticket,
  prepMinutes,
  now,
  isNew,
  onSeen,
  onAdvance,
  onHandOver,
  onOpenDetails,
}: TicketCardProps): ReactNode {
  const { t } = useLocale();
  const { status } = ticket;
  const isOpen = status === 'paid' || status === 'preparing' || status === 'ready';
  const timing = getTicketTiming(ticket, prepMinutes, now);
  const label = getTicketLabel(ticket, t);

  return (
    <Card
      role="group"
      aria-label={label}
      style={[
        styles.card,
        !isOpen && styles.collected,
        isNew && styles.new,
        timing.kind === 'late' && styles.late,
      ]}
    >
      {/* A shortcut for touch. Screen readers and keyboards use the "Seen" button. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onSeen(ticket)}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="subtitle" color={isOpen ? 'text' : 'muted'} numeric>
            {formatTime(ticket.pickupAt)}
          </Text>
          <TicketBadge ticket={ticket} timing={timing} isNew={isNew} />
        </Row>
        <View style={styles.summary}>
          <Text variant="strong" color="secondary" numberOfLines={1} style={styles.customerName}>
            {getCustomerName(ticket, t)}
          </Text>
          <Text variant="support" color="muted">
            {getProgressText(ticket, prepMinutes, t)}
          </Text>
        </View>
        <TicketLines ticket={ticket} />
      </Pressable>
      {isOpen && (
        <Row gap="sm">
          <Button
            label={t(`ticket.actions.${status}`)}
            accessibilityLabel={`${t(`ticket.actions.${status}`)}: ${label}`}
            haptic="tap"
            style={styles.action}
            onPress={() => (status === 'ready' ? onHandOver(ticket) : onAdvance(ticket))}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={`${t('ticket.details')}: ${label}`}
            onPress={() => onOpenDetails(ticket)}
          />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: spacing.md },
  new: { borderColor: colors.accent },
  late: { borderColor: colors.danger },
  collected: { borderColor: colors.divider, opacity: 0.85 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  customerName: { flexShrink: 1 },
  action: { flex: 1, minHeight: 48, paddingHorizontal: spacing.xs, boxShadow: 'none' },
});
