import { type ReactNode, useState } from 'react';

import { AuditTrail } from '@/components/admin/AuditTrail';
import { OrderReferences } from '@/components/admin/OrderReferences';
import { RefundDialog } from '@/components/admin/RefundDialog';
import { RefundProgress } from '@/components/admin/RefundProgress';
import { getCustomerName } from '@/components/board/ticketText';
import { OrderStatusBadge } from '@/components/orders/OrderStatusBadge';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { Row } from '@/components/ui/Stack';
import { useAuditTrail } from '@/hooks/admin/useAuditTrail';
import { useOrderRefund } from '@/hooks/admin/useOrderRefund';
import { collectionPaths } from '@/lib/collectionPaths';
import { canTransition } from '@/lib/orderStates';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

interface AdminOrderSheetProps {
  listedOrder: Order;
  onClose: () => void;
}

export function AdminOrderSheet({ listedOrder, onClose }: AdminOrderSheetProps): ReactNode {
  const { t } = useLocale();
  const { order, refund, retry } = useOrderRefund(listedOrder);
  const auditTrail = useAuditTrail(`${collectionPaths.orders}/${order.id}`);
  const [isConfirming, setIsConfirming] = useState(false);
  const isRefundable = canTransition(order.status, 'refunded');

  return (
    <Sheet title={`${getCustomerName(order, t)} · ${order.cafe.name}`} onClose={onClose}>
      <Row>
        <OrderStatusBadge order={order} />
      </Row>
      <RefundProgress refund={order.refund} />
      <ErrorBanner error={retry.error} />
      {order.refund?.state === 'owed' && (
        <Button
          label={t('adminRefunds.retry')}
          loading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
      <OrderSummary order={order} />
      <OrderReferences order={order} />
      {isRefundable && (
        <Button
          label={t('adminRefunds.refund')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <AuditTrail query={auditTrail} />
      {isRefundable && isConfirming && (
        <RefundDialog
          order={order}
          loading={refund.isPending}
          error={refund.error}
          onConfirm={refund.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
