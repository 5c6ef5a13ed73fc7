import type { ReactNode } from 'react';

import { OrderNotFound } from '@/components/history/OrderNotFound';
import { ReceiptCard } from '@/components/history/ReceiptCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showErrorToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { useDocumentActions } from '@/hooks/history/useDocumentActions';
import { useOrderDetail } from '@/hooks/history/useOrderDetail';
import { hasReceipt } from '@/lib/history/orderPayment';
import { createReceipt } from '@/lib/history/receipt';
import { renderReceiptHtml } from '@/lib/history/receiptHtml';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';
import type { ScreenProps } from '@/types/routes';

function OrderReceipt({ order }: { order: Order }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const receipt = createReceipt(order, locale);
  const { share, isSharing, print, isPrinting } = useDocumentActions(
    t('receipt.fileName', { number: order.id }),
    renderReceiptHtml(receipt),
    showErrorToast,
  );
  return (
    <Screen
      title={receipt.title}
      actions={
        <IconButton
          icon="print-outline"
          label={t('receipt.print')}
          loading={isPrinting}
          onPress={print}
        />
      }
      footer={
        <Button
          icon="share-outline"
          label={t('receipt.share')}
          loading={isSharing}
          onPress={share}
        />
      }
    >
      <ReceiptCard receipt={receipt} />
    </Screen>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const query = useOrderDetail(route.params.orderId);

  if (query.data && hasReceipt(query.data)) return <OrderReceipt order={query.data} />;
  return (
    <Screen title={t('receipt.title')}>
      <QueryView query={query} skeleton={<CardsSkeleton heights={[520]} />}>
        {(order) =>
          order === null ? (
            <OrderNotFound />
          ) : (
            <EmptyState
              icon="receipt"
              title={t('receipt.unpaidTitle')}
              message={t('receipt.unpaidMessage')}
              action={{ label: t('common.back'), onPress: goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
