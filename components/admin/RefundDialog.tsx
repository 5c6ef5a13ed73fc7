import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { orderRequests } from '@/lib/api/orders';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/form/FormTextField';

const messageSchema = orderRequests.refundOrder.pick({ message: true });

interface RefundDialogProps {
  order: Order;
  loading: boolean;
  error: unknown;
  onConfirm: (message: string) => void;
  onCancel: () => void;
}

export function RefundDialog({ order, onConfirm, ...dialogProps }: RefundDialogProps): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: { message: '' },
  });
  return (
    <Dialog
      {...dialogProps}
      destructive
      title={t('adminRefunds.refundTitle', { cents: order.totalCents - order.refundedCents })}
      message={t('adminRefunds.refundMessage', { cafeName: order.cafe.name })}
      confirmLabel={t('adminRefunds.confirm')}
      onConfirm={() => void handleSubmit(({ message }) => onConfirm(message))()}
    >
      <FormTextField control={control} name="message" label={t('rejectOrder.messageLabel')} />
    </Dialog>
  );
}
