import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { type FilterField, FilterSheet } from '@/components/history/FilterSheet';
import { HistoryFilterBar } from '@/components/history/HistoryFilterBar';
import { MonthHeading } from '@/components/history/MonthHeading';
import { PastOrderCard } from '@/components/history/PastOrderCard';
import { ActiveOrderCard } from '@/components/pickup/ActiveOrderCard';
import { ReorderDialog } from '@/components/reorder/ReorderDialog';
import { RatingSheet } from '@/components/reviews/RatingSheet';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showErrorToast } from '@/components/ui/Toast';
import { useFilterChoices } from '@/hooks/history/useFilterChoices';
import { useHistoryRows } from '@/hooks/history/useHistoryRows';
import { useOrdersExport } from '@/hooks/history/useOrdersExport';
import { usePastOrders } from '@/hooks/history/usePastOrders';
import { useReorder } from '@/hooks/history/useReorder';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';
import { useRating } from '@/hooks/reviews/useRating';
import { useNow } from '@/hooks/useNow';
import { getBerlinDate, HOUR_MS } from '@/lib/berlinTime';
import { DEFAULT_FILTER, isDefaultFilter, parseHistoryFilter } from '@/lib/history/historyFilter';
import type { HistoryRow } from '@/lib/history/historyRows';
import { useLocale } from '@/locales/useLocale';
import type { CustomerTabParams } from '@/types/routes';

export function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  // The filter lives in the route's parameters, so that Spending and links can set it.
  const { setParams: changeFilter } =
    useNavigation<BottomTabNavigationProp<CustomerTabParams, 'Orders'>>();
  const filter = parseHistoryFilter(useRoute().params);
  const [sheetField, setSheetField] = useState<FilterField | null>(null);

  const today = getBerlinDate(useNow(HOUR_MS));
  const activeOrders = useActiveOrders();
  const pastOrders = usePastOrders(filter);
  const rows = useHistoryRows(pastOrders.data);
  const choices = useFilterChoices(pastOrders.data, sheetField !== null);
  const ordersExport = useOrdersExport(showErrorToast);
  const reorder = useReorder();
  const rating = useRating();

  const isFiltered = !isDefaultFilter(filter);
  const canExport = isFiltered || !!pastOrders.data?.length;
  const filterCafe =
    pastOrders.data?.[0]?.cafe ?? choices.data?.cafes.find(({ id }) => id === filter.cafeId);

  const renderRow = ({ item: row }: { item: HistoryRow }): ReactElement =>
    row.type === 'month' ? (
      <MonthHeading month={row.month} totals={row.totals} filter={filter} today={today} />
    ) : (
      <PastOrderCard
        order={row.order}
        today={today}
        isReordering={reorder.pendingOrderId === row.order.id}
        onOpen={() => navigate('OrderDetail', { orderId: row.order.id })}
        onRate={() => rating.openSheet(row.order)}
        onReorder={() => reorder.startReorder(row.order)}
      />
    );

  return (
    <Screen
      title={t('history.title')}
      header="large"
      scroll={false}
      actions={
        canExport && (
          <IconButton
            icon="share-outline"
            label={t('historyExport.action')}
            loading={ordersExport.isPending}
            onPress={ordersExport.mutate}
          />
        )
      }
    >
      <HistoryFilterBar
        filter={filter}
        cafeName={filterCafe?.name}
        onChange={changeFilter}
        onOpenSheet={setSheetField}
      />
      <List
        // A new filter starts at the top.
        key={JSON.stringify(filter)}
        query={{ ...pastOrders, data: rows }}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        skeleton={<CardsSkeleton heights={[160, 160, 160]} />}
        header={
          activeOrders.length > 0 &&
          activeOrders.map((order) => (
            <ActiveOrderCard
              key={order.id}
              order={order}
              onPress={() => navigate('OrderStatus', { orderId: order.id })}
            />
          ))
        }
        empty={
          <EmptyHistory
            isFiltered={isFiltered}
            hasActiveOrders={activeOrders.length > 0}
            onResetFilter={() => changeFilter(DEFAULT_FILTER)}
          />
        }
      />
      {sheetField && (
        <FilterSheet
          field={sheetField}
          filter={filter}
          query={choices}
          onChange={changeFilter}
          onClose={() => setSheetField(null)}
        />
      )}
      {rating.sheet && <RatingSheet {...rating.sheet} />}
      <ReorderDialog {...reorder.dialog} />
    </Screen>
  );
}
