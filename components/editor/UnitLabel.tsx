import type { ReactNode } from 'react';

import { Text } from '../ui/Text';

/** The unit at the right edge of a number field. */
export function UnitLabel({ unit }: { unit: '€' | '%' }): ReactNode {
  return (
    <Text variant="strong" color="muted" aria-hidden>
      {unit}
    </Text>
  );
}
