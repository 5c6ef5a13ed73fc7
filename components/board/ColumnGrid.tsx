import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BOARD_COLUMNS, type BoardColumns } from '@/lib/board/columns';
import { useLocale } from '@/locales/useLocale';
import { layout } from '@/theme/layout';
import type { Ticket } from '@/types/order';

import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { TicketColumn } from './TicketColumn';

export interface ColumnLayoutProps {
  columns: BoardColumns;
  renderTicket: (ticket: Ticket) => ReactElement;
}

/** The board on a tablet: all columns side by side. */
export function ColumnGrid({ columns, renderTicket }: ColumnLayoutProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row grow gap="md" align="stretch" style={styles.grid}>
      {BOARD_COLUMNS.map((name) => (
        <Column key={name} grow gap="sm">
          <Section title={`${t(`board.columns.${name}`)} · ${columns[name].length}`} />
          <TicketColumn name={name} tickets={columns[name]} renderTicket={renderTicket} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { paddingHorizontal: layout.gutter } });
