import type { ReactNode } from 'react';

import { Monogram } from '../illustrations/Monogram';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RecommendedCafeHeaderProps {
  cafeName: string;
  location: string;
  /** Badges. */
  children: ReactNode;
}

export function RecommendedCafeHeader({
  cafeName,
  location,
  children,
}: RecommendedCafeHeaderProps): ReactNode {
  return (
    <Row gap="lg">
      <Monogram name={cafeName} size={72} />
      <Column grow gap="xs">
        <Column>
          <Text role="heading" aria-level={2} variant="heading">
            {cafeName}
          </Text>
          <Text variant="support" color="muted">
            {location}
          </Text>
        </Column>
        <Row gap="xs" wrap>
          {children}
        </Row>
      </Column>
    </Row>
  );
}
