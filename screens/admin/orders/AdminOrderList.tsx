import { type ComponentProps, type ReactNode, useState } from 'react';

import { AdminOrderCard } from '@/components/admin/AdminOrderCard';
import { List } from '@/components/ui/List';
import type { Order } from '@/types/order';

import { AdminOrderSheet } from './AdminOrderSheet';

type AdminOrderListProps = Pick<ComponentProps<typeof List<Order>>, 'query' | 'header' | 'empty'>;

/** Orders that open in a sheet, where they can be refunded. */
export function AdminOrderList(props: AdminOrderListProps): ReactNode {
  const [openOrder, setOpenOrder] = useState<Order | null>(null);
  return (
    <>
      <List
        {...props}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => (
          <AdminOrderCard order={item} onPress={() => setOpenOrder(item)} />
        )}
      />
      {openOrder && <AdminOrderSheet listedOrder={openOrder} onClose={() => setOpenOrder(null)} />}
    </>
  );
}
