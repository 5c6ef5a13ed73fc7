import type { ReactNode } from 'react';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** What fits on one line beside the picture on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 12;

interface HeroCardProps {
  label?: string;
  title: string;
  message?: string;
  picture: ReactNode;
  children?: ReactNode;
}

/** The gradient card at the top of an operator's form. */
export function HeroCard({ label, title, message, picture, children }: HeroCardProps): ReactNode {
  return (
    <Card gradient="hero">
      <Row gap="md">
        <Column grow gap="xs">
          {!!label && (
            <Text variant="label" color="cream">
              {label}
            </Text>
          )}
          <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'subtitle'}>
            {title}
          </Text>
          {!!message && (
            <Text variant="support" color="cream">
              {message}
            </Text>
          )}
        </Column>
        {picture}
      </Row>
      {children}
    </Card>
  );
}
