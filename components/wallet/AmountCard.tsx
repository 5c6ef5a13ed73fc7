import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/layout';
import type { IllustrationName } from '@/types/menu';

import { Illustration } from '../illustrations/Illustration';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/useIsNarrow';

interface AmountCardProps {
  label: string;
  amount: string;
  caption: string;
  illustration: IllustrationName;
  /** Buttons below the caption. */
  children?: ReactNode;
}

export function AmountCard({
  label,
  amount,
  caption,
  illustration,
  children,
}: AmountCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Card gradient="hero" style={styles.card}>
      <Column accessible>
        <Row align="flex-start">
          <Column grow gap="xs">
            <Text variant="label" color="cream">
              {label}
            </Text>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {amount}
            </Text>
          </Column>
          {!isNarrow && <Illustration name={illustration} size={76} />}
        </Row>
        <Text variant="support" color="cream">
          {caption}
        </Text>
      </Column>
      {!!children && <Row wrap>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xl } });
