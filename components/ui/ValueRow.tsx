import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

import { Row } from './Stack';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** One line of a bill: a label on the left, a figure on the right. */
export function ValueRow({
  label,
  value,
  variant = 'body',
  color = variant === 'body' ? 'secondary' : 'text',
}: ValueRowProps): ReactNode {
  return (
    <Row gap="md" align="flex-start" accessible>
      <Text variant={variant} color={color} grow>
        {label}
      </Text>
      <Text variant={variant} color={color} numeric>
        {value}
      </Text>
    </Row>
  );
}
