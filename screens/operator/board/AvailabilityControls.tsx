import { type ReactNode, useState } from 'react';

import { AcceptingOrdersPill } from '@/components/board/AcceptingOrdersPill';
import { BusySheet } from '@/components/board/BusySheet';
import { StopOrdersDialog } from '@/components/board/StopOrdersDialog';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/Toast';
import { useAcceptingOrders } from '@/hooks/board/useAcceptingOrders';
import { useSetBusy } from '@/hooks/board/useSetBusy';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

/** The accepting-orders switch and the busy button, with the modals that they open. */
export function AvailabilityControls({ cafe, now }: { cafe: Cafe; now: number }): ReactNode {
  const { t } = useLocale();
  const accepting = useAcceptingOrders(cafe, showErrorToast);
  const setBusy = useSetBusy();
  const [isBusySheetOpen, setIsBusySheetOpen] = useState(false);
  const isBusy = cafe.busyUntil !== null && cafe.busyUntil > now;

  const closeBusySheet = (): void => {
    setIsBusySheetOpen(false);
    setBusy.reset();
  };

  return (
    <>
      <AcceptingOrdersPill value={accepting.value} onChange={accepting.onChange} />
      {accepting.value && (
        <Button
          label={isBusy ? t('busy.until', { time: cafe.busyUntil }) : t('busy.open')}
          variant={isBusy ? 'primary' : 'secondary'}
          size="small"
          onPress={() => setIsBusySheetOpen(true)}
        />
      )}
      {!accepting.value && (
        <Button label={t('board.resume')} size="small" onPress={() => accepting.onChange(true)} />
      )}
      {accepting.confirmation && <StopOrdersDialog {...accepting.confirmation} />}
      {isBusySheetOpen && (
        <BusySheet
          now={now}
          isBusy={isBusy}
          pendingMinutes={setBusy.isPending ? setBusy.variables.minutes : undefined}
          error={setBusy.error}
          onSelect={(minutes) => setBusy.mutate({ minutes }, { onSuccess: closeBusySheet })}
          onClose={closeBusySheet}
        />
      )}
    </>
  );
}
