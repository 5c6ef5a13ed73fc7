import { type ReactNode, useRef, useState } from 'react';

import { HandOverResult } from '@/components/board/HandOverResult';
import { QrScanner } from '@/components/board/QrScanner';
import { ShortCodeInput } from '@/components/board/ShortCodeInput';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useCollectOrder } from '@/hooks/board/useCollectOrder';
import { hasReason } from '@/lib/api/requestError';
import { decodePickupQr } from '@/lib/pickupQr';
import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import { switchCamera, useScannerStore } from '@/store/scannerStore';

interface HandOverSheetProps {
  /** The ticket whose "Hand over" button opened the sheet. Any ticket's code is accepted. */
  ticketId: string | undefined;
  onClose: () => void;
}

export function HandOverSheet({ ticketId, onClose }: HandOverSheetProps): ReactNode {
  const { t } = useLocale();
  const collectOrder = useCollectOrder();
  const facing = useScannerStore((state) => state.facing);
  const lastPayload = useRef<string>(null);
  const [expectedTicketId, setExpectedTicketId] = useState(ticketId);
  const [isForeignQr, setIsForeignQr] = useState(false);
  // Unlike `collectOrder.data`, this stays set while "Ready and hand over" is pending.
  const [result, setResult] = useState<typeof collectOrder.data>();
  const lastCode = collectOrder.variables?.code ?? '';
  const typedCode = decodePickupQr(lastCode) ? undefined : lastCode;

  const submitCode = (code: string, markReady = false): void => {
    // A second call would replace the result of the first, whose order is then already collected.
    if (collectOrder.isPending) return;
    setIsForeignQr(false);
    collectOrder.mutate(
      { code, markReady },
      {
        onSuccess: (response) => {
          playHaptic(response.outcome === 'collected' ? 'success' : 'tap');
          setResult(response);
        },
        onError: () => playHaptic('error'),
      },
    );
  };

  const submitScan = (payload: string): void => {
    if (payload === lastPayload.current) return;
    lastPayload.current = payload;
    if (decodePickupQr(payload)) submitCode(payload);
    else setIsForeignQr(true);
  };

  const showCodeEntry = (): void => {
    collectOrder.reset();
    setExpectedTicketId(undefined);
    setResult(undefined);
  };

  // A QR code that stays in view is sent once, so a failed call needs this button.
  const canRetry = hasReason(collectOrder.error, 'unreachable', 'unknown');
  const retryAction = { label: t('common.retry'), onPress: () => submitCode(lastCode) };

  const resultActions =
    result?.outcome === 'collected' ? (
      <>
        <Button label={t('common.done')} onPress={onClose} />
        <Button
          label={t('handOver.nextCode')}
          variant="secondary"
          size="small"
          onPress={showCodeEntry}
        />
      </>
    ) : (
      <>
        <ErrorBanner error={collectOrder.error} />
        <Button
          label={t('handOver.readyAndHandOver')}
          loading={collectOrder.isPending}
          onPress={() => submitCode(lastCode, true)}
        />
        <Button label={t('handOver.notYet')} variant="secondary" size="small" onPress={onClose} />
      </>
    );

  return (
    <Sheet title={t('handOver.title')} footer={result && resultActions} onClose={onClose}>
      {result ? (
        <HandOverResult result={result} expectedTicketId={expectedTicketId} />
      ) : (
        <>
          <ShortCodeInput onSubmit={submitCode} />
          {collectOrder.isPending && (
            <Banner icon="hourglass" message={t('handOver.checking')} detail={typedCode} />
          )}
          {collectOrder.isError && (
            <Banner
              tone="danger"
              message={getErrorText(collectOrder.error, t)}
              detail={typedCode}
              action={canRetry ? retryAction : undefined}
            />
          )}
          {isForeignQr && <Banner tone="danger" message={t('handOver.foreignQr')} />}
          <QrScanner
            facing={facing}
            paused={collectOrder.isPending}
            onSwitchCamera={switchCamera}
            onScan={submitScan}
          />
        </>
      )}
    </Sheet>
  );
}
