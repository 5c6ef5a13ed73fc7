import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActiveOrderCard } from '@/components/pickup/ActiveOrderCard';
import { UsualOrderCard } from '@/components/reorder/UsualOrderCard';
import { useUsualOrder } from '@/hooks/history/useUsualOrder';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';

/** The active orders and the usual order, above the café list. */
export function DiscoverShortcuts(): ReactNode {
  const navigation = useNavigation();
  const activeOrders = useActiveOrders();
  const usualOrder = useUsualOrder();
  return (
    <>
      {activeOrders.map((order) => (
        <ActiveOrderCard
          key={order.id}
          compact
          order={order}
          onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
        />
      ))}
      {usualOrder && <UsualOrderCard {...usualOrder} />}
    </>
  );
}
