import type { ReactNode } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** `label` is the small upper-case form, `heading` the large one. */
  variant?: 'label' | 'heading';
  /** Right-aligned beside the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, variant = 'label', trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row>
        <Text
          role="heading"
          aria-level={2}
          variant={variant}
          color={variant === 'label' ? 'muted' : 'text'}
          grow
        >
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
