import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BoardSkeleton } from '@/components/board/BoardSkeleton';
import { ColumnGrid } from '@/components/board/ColumnGrid';
import { ColumnPager } from '@/components/board/ColumnPager';
import { NewOrdersBar } from '@/components/board/NewOrdersBar';
import { TicketCard } from '@/components/board/TicketCard';
import { Banner } from '@/components/ui/Banner';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBottomSheetLibrary } from '@/components/ui/sheet/useBottomSheetLibrary';
import { showErrorToast } from '@/components/ui/Toast';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useIsWide } from '@/components/ui/useIsWide';
import { useAdvanceTicket } from '@/hooks/board/useAdvanceTicket';
import { useBoardColumns } from '@/hooks/board/useBoardColumns';
import { useChime } from '@/hooks/board/useChime';
import { useNewTicketIds } from '@/hooks/board/useNewTicketIds';
import { useNow } from '@/hooks/useNow';
import { getBerlinDate } from '@/lib/berlinTime';
import { useLocale } from '@/locales/useLocale';
import { markTicketsSeen } from '@/store/seenTicketsStore';
import { layout } from '@/theme/layout';
import type { Cafe } from '@/types/cafe';
import type { Ticket } from '@/types/order';

import { BoardHeader } from './BoardHeader';
import { EmptyBoard } from './EmptyBoard';
import { HandOverSheet } from './HandOverSheet';
import { TicketSheet } from './TicketSheet';
import { useNewOrderToast } from './useNewOrderToast';

type OpenSheet = { name: 'handOver'; ticket?: Ticket } | { name: 'details'; ticket: Ticket };

function markTicketSeen(ticket: Ticket): void {
  markTicketsSeen([ticket.id]);
}

export function CafeBoard({ cafe }: { cafe: Cafe }): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const paddingBottom = useBottomInset();
  const ColumnLayout = useIsWide() ? ColumnGrid : ColumnPager;
  const board = useBoardColumns(cafe.id, getBerlinDate(now));
  const newTicketIds = useNewTicketIds(board.data?.paid);
  const advanceTicket = useAdvanceTicket(showErrorToast);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const hasTickets = Object.values(board.data ?? {}).some((tickets) => tickets.length > 0);

  // The board stays mounted behind the operator's other tabs, so these continue there.
  useChime(newTicketIds.size > 0);
  useNewOrderToast(newTicketIds.size);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Loaded ahead, so that the first hand-over does not wait for it.
  useBottomSheetLibrary();

  const closeSheet = (): void => setSheet(null);
  const openHandOver = useCallback((ticket: Ticket) => setSheet({ name: 'handOver', ticket }), []);
  const openDetails = useCallback((ticket: Ticket) => {
    markTicketSeen(ticket);
    setSheet({ name: 'details', ticket });
  }, []);

  const renderTicket = (ticket: Ticket): ReactElement => (
    <TicketCard
      ticket={ticket}
      prepMinutes={cafe.prepMinutes}
      now={now}
      isNew={newTicketIds.has(ticket.id)}
      onSeen={markTicketSeen}
      onAdvance={advanceTicket}
      onHandOver={openHandOver}
      onOpenDetails={openDetails}
    />
  );

  return (
    <Screen header="none" scroll={false} maxWidth="100%" offlineBanner={false}>
      <BoardHeader cafe={cafe} now={now} onEnterCode={() => setSheet({ name: 'handOver' })}>
        {board.data && board.error && (
          <Banner
            tone="danger"
            message={t('board.notUpdating')}
            action={{ label: t('common.retry'), onPress: board.refetch }}
          />
        )}
      </BoardHeader>
      {board.data && hasTickets && (
        <ColumnLayout columns={board.data} now={now} renderTicket={renderTicket} />
      )}
      {board.data && !hasTickets && (
        <ScrollView contentContainerStyle={[styles.content, styles.centered, { paddingBottom }]}>
          <EmptyBoard cafe={cafe} />
        </ScrollView>
      )}
      {!board.data && (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          <QueryFallback query={board} skeleton={<BoardSkeleton />} />
        </ScrollView>
      )}
      {newTicketIds.size > 0 && (
        <NewOrdersBar count={newTicketIds.size} onSeen={() => markTicketsSeen(newTicketIds)} />
      )}
      {sheet?.name === 'handOver' && (
        <HandOverSheet ticketId={sheet.ticket?.id} onClose={closeSheet} />
      )}
      {sheet?.name === 'details' && <TicketSheet ticket={sheet.ticket} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: layout.gutter, paddingHorizontal: layout.gutter },
  centered: { width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
});
