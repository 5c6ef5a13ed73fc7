import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { type Rejection, RejectionForm } from '@/components/board/RejectionForm';
import { TicketHistory } from '@/components/board/TicketHistory';
import { TicketLines } from '@/components/board/TicketLines';
import { getTicketLabel } from '@/components/board/ticketText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { showToast } from '@/components/ui/Toast';
import { useRejectOrder } from '@/hooks/board/useRejectOrder';
import { useLocale } from '@/locales/useLocale';
import type { Ticket } from '@/types/order';

interface TicketSheetProps {
  ticket: Ticket;
  onClose: () => void;
}

/**
 * A ticket in full, and the way to reject it. The form is not a nested Dialog: iOS leaves the outer
 * Modal presented when two are unmounted in one render.
 */
export function TicketSheet({ ticket, onClose }: TicketSheetProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const rejectOrder = useRejectOrder();
  const [isRejecting, setIsRejecting] = useState(false);

  const openMenuAction = {
    label: t('rejectOrder.openMenu'),
    onPress: () => navigation.navigate('OperatorTabs', { screen: 'MenuEditor' }),
  };

  const submitRejection = (rejection: Rejection): void => {
    const confirmRejection = (): void => {
      onClose();
      showToast({
        title: t('rejectOrder.done'),
        message: t('rejectOrder.doneDetail', { totalCents: ticket.totalCents }),
        action: rejection.reason === 'sold_out' ? openMenuAction : undefined,
      });
    };
    rejectOrder.mutate({ orderId: ticket.id, ...rejection }, { onSuccess: confirmRejection });
  };

  return (
    <Sheet
      title={isRejecting ? t('rejectOrder.title') : getTicketLabel(ticket, t)}
      onClose={onClose}
    >
      {isRejecting ? (
        <RejectionForm
          ticket={ticket}
          loading={rejectOrder.isPending}
          error={rejectOrder.error}
          onConfirm={submitRejection}
          onCancel={() => setIsRejecting(false)}
        />
      ) : (
        <>
          <Card>
            <TicketLines ticket={ticket} detailed />
          </Card>
          <TicketHistory ticket={ticket} />
          <Button
            label={t('rejectOrder.open')}
            variant="danger"
            onPress={() => setIsRejecting(true)}
          />
        </>
      )}
    </Sheet>
  );
}
