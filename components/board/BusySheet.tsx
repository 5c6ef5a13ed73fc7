import type { ReactNode } from 'react';

import type { CallableInput } from '@/lib/api/callables';
import { MINUTE_MS } from '@/lib/berlinTime';
import { useLocale } from '@/locales/useLocale';

import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/sheet/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

type BusyMinutes = CallableInput<'setBusy'>['minutes'];

const DURATIONS: readonly BusyMinutes[] = [15, 30, 60];

interface BusySheetProps {
  now: number;
  isBusy: boolean;
  /** The duration that is being saved. */
  pendingMinutes: BusyMinutes | undefined;
  error: unknown;
  onSelect: (minutes: BusyMinutes) => void;
  onClose: () => void;
}

export function BusySheet({
  now,
  isBusy,
  pendingMinutes,
  error,
  onSelect,
  onClose,
}: BusySheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={t('busy.title')} onClose={onClose}>
      <Text color="secondary">{t('busy.message')}</Text>
      <ErrorBanner error={error} />
      <Column gap="sm">
        {DURATIONS.map((minutes) => (
          <Button
            key={minutes}
            variant="secondary"
            icon="hourglass-outline"
            label={t('busy.duration', { minutes })}
            detail={t('busy.durationEnd', { time: now + minutes * MINUTE_MS })}
            loading={pendingMinutes === minutes}
            onPress={() => onSelect(minutes)}
          />
        ))}
        {isBusy && (
          <Button
            label={t('busy.end')}
            loading={pendingMinutes === 0}
            onPress={() => onSelect(0)}
          />
        )}
      </Column>
    </Sheet>
  );
}
