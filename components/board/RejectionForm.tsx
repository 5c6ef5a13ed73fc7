import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod/v3';

import { orderRequests } from '@/lib/api/orders';
import { useLocale } from '@/locales/useLocale';
import { rejectReasonSchema, type Ticket } from '@/types/order';

import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/form/FormTextField';
import { getCustomerName } from './ticketText';

const rejectionSchema = orderRequests.rejectOrder.omit({ orderId: true });

export type Rejection = z.infer<typeof rejectionSchema>;

interface RejectionFormProps {
  ticket: Ticket;
  loading: boolean;
  error: unknown;
  onConfirm: (rejection: Rejection) => void;
  onCancel: () => void;
}

export function RejectionForm({
  ticket,
  loading,
  error,
  onConfirm,
  onCancel,
}: RejectionFormProps): ReactNode {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm<Rejection>({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: 'sold_out', message: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });

  return (
    <>
      <Text color="secondary">
        {t('rejectOrder.message', {
          customerName: getCustomerName(ticket, t),
          totalCents: ticket.totalCents,
        })}
      </Text>
      <View role="radiogroup" aria-label={t('rejectOrder.title')}>
        <ListGroup>
          {rejectReasonSchema.options.map((reason) => (
            <ChoiceRow
              key={reason}
              title={t(`rejectOrder.reasons.${reason}`)}
              selected={reasonField.value === reason}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ListGroup>
      </View>
      <FormTextField control={control} name="message" label={t('rejectOrder.messageLabel')} />
      <ErrorBanner error={error} />
      <Column gap="sm">
        <Button
          label={t('rejectOrder.confirm')}
          variant="danger"
          loading={loading}
          onPress={() => void handleSubmit((rejection) => onConfirm(rejection))()}
        />
        <Button label={t('common.cancel')} variant="secondary" size="small" onPress={onCancel} />
      </Column>
    </>
  );
}
