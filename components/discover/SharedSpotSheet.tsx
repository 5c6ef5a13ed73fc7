import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { Sheet } from '../ui/sheet/Sheet';
import { CafeGroup, type CafeGroupProps } from './CafeGroup';

/** Lists the cafés behind a pin that no zoom can separate. */
export function SharedSpotSheet({
  onClose,
  ...props
}: CafeGroupProps & { onClose: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet title={t('discover.cafesAtSpot', { count: props.cafes.length })} onClose={onClose}>
      <CafeGroup {...props} />
    </Sheet>
  );
}
