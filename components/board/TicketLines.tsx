import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCustomOptionLabels } from '@/lib/lineText';
import { useLocale } from '@/locales/useLocale';
import { toneFills } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { OrderLine, Ticket } from '@/types/order';

import { ItemTile } from '../illustrations/ItemTile';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface TicketLinesProps {
  ticket: Ticket;
  /** Adds each line's picture and its default options. */
  detailed?: boolean;
}

function TicketLine({ line, detailed }: { line: OrderLine; detailed: boolean }): ReactNode {
  const customLabels = getCustomOptionLabels(line);
  const defaultLabels = line.options.filter(({ isDefault }) => isDefault).map(({ label }) => label);
  return (
    <Row gap="md">
      {detailed && <ItemTile illustration={line.illustration} size={48} />}
      <Column grow>
        <Text variant={detailed ? 'rowTitle' : 'strong'}>
          {`${line.quantity} × ${line.nameSnapshot}`}
        </Text>
        {customLabels.length > 0 && (
          <Text variant="support" color="accent" style={styles.customOptions}>
            {customLabels.join(' · ')}
          </Text>
        )}
        {detailed && defaultLabels.length > 0 && (
          <Text variant="support" color="muted">
            {defaultLabels.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** What to prepare: the lines, their options and the customer's note. */
export function TicketLines({ ticket, detailed = false }: TicketLinesProps): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap={detailed ? 'md' : 'xs'}>
      {ticket.lines.map((line, index) => (
        <TicketLine key={index} line={line} detailed={detailed} />
      ))}
      {!!ticket.note && (
        <View style={styles.note}>
          <Icon name="chatbubble" size={14} color="pending" />
          <Text variant="support" color="pending" grow>
            {t('ticket.note', { note: ticket.note })}
          </Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  customOptions: { fontSize: 15, lineHeight: 20 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: 10,
    backgroundColor: toneFills.pending,
  },
});
