import { type ReactNode, use } from 'react';

import { sumBy } from '@/lib/arrays';
import { useLocale } from '@/locales/useLocale';
import type { Ticket } from '@/types/order';

import { Banner, OfflineBanner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';
import { OnlineContext } from '../ui/OnlineContext';

interface StopOrdersDialogProps {
  /** Undefined while loading. The dialog cannot be confirmed before it shows the refund. */
  openTickets: readonly Ticket[] | undefined;
  isSaving: boolean;
  error: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function StopOrdersDialog({
  openTickets,
  isSaving,
  ...dialogProps
}: StopOrdersDialogProps): ReactNode {
  const { t } = useLocale();
  const isOnline = use(OnlineContext);
  const count = openTickets?.length ?? 0;
  const totalCents = sumBy(openTickets ?? [], (ticket) => ticket.totalCents);

  return (
    <Dialog
      {...dialogProps}
      destructive
      title={t('stopOrders.title')}
      message={t('stopOrders.message')}
      confirmLabel={t(count > 0 ? 'stopOrders.confirmWithRefund' : 'stopOrders.confirm')}
      loading={isSaving || openTickets === undefined}
    >
      {!isOnline && <OfflineBanner />}
      {openTickets?.length === 0 && <Banner tone="muted" message={t('stopOrders.noOpenOrders')} />}
      {count > 0 && (
        <Banner
          tone="pending"
          icon="arrow-undo"
          message={t('stopOrders.refund', { count, totalCents })}
          detail={t('stopOrders.busyHint')}
        />
      )}
    </Dialog>
  );
}
