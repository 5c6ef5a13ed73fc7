import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardCarousel } from '@/components/discover/CardCarousel';
import { ActiveOrderCard } from '@/components/pickup/ActiveOrderCard';
import { UsualOrderCard } from '@/components/reorder/UsualOrderCard';
import { useUsualOrder } from '@/hooks/history/useUsualOrder';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';

/** The active orders and the usual order, in one row that leaves room for the café list. */
export function DiscoverShortcuts(): ReactNode {
  const navigation = useNavigation();
  const activeOrders = useActiveOrders();
  const usualOrder = useUsualOrder();
  const cards = activeOrders.map((order) => (
    <ActiveOrderCard
      key={order.id}
      compact
      order={order}
      onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
    />
  ));
  if (usualOrder) {
    cards.push(
      <UsualOrderCard key="usualOrder" {...usualOrder} compact={activeOrders.length > 0} />,
    );
  }
  return <CardCarousel cards={cards} />;
}
