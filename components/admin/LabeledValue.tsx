import type { ReactNode } from 'react';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** `value` is selectable, so that an admin can copy it. */
export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column>
      <Text variant="support" color="muted">
        {label}
      </Text>
      <Text selectable variant="strong">
        {value}
      </Text>
    </Column>
  );
}
