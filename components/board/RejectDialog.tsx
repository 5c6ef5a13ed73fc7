import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod/v3';

import { orderRequests } from '@/lib/api/orders';
import { useLocale } from '@/locales/useLocale';
import { rejectReasonSchema, type Ticket } from '@/types/order';

import { ChoiceRow } from '../ui/ChoiceRow';
import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/form/FormTextField';
import { getCustomerName } from './ticketText';

const rejectionSchema = orderRequests.rejectOrder.omit({ orderId: true });

export type Rejection = z.infer<typeof rejectionSchema>;

interface RejectDialogProps {
  ticket: Ticket;
  loading: boolean;
  error: unknown;
  onConfirm: (rejection: Rejection) => void;
  onCancel: () => void;
}

export function RejectDialog({ ticket, onConfirm, ...dialogProps }: RejectDialogProps): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm<Rejection>({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: 'sold_out', message: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });

  return (
    <Dialog
      {...dialogProps}
      destructive
      title={t('rejectOrder.title')}
      message={t('rejectOrder.message', {
        customerName: getCustomerName(ticket, t),
        totalCents: ticket.totalCents,
      })}
      confirmLabel={t('rejectOrder.confirm')}
      onConfirm={() => void handleSubmit((rejection) => onConfirm(rejection))()}
    >
      <View role="radiogroup" aria-label={t('rejectOrder.title')}>
        {rejectReasonSchema.options.map((reason) => (
          <ChoiceRow
            key={reason}
            title={t(`rejectOrder.reasons.${reason}`)}
            selected={reasonField.value === reason}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </View>
      <FormTextField control={control} name="message" label={t('rejectOrder.messageLabel')} />
    </Dialog>
  );
}
