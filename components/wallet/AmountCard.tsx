import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/layout';
import type { IllustrationName } from '@/types/menu';

import { Illustration } from '../illustrations/Illustration';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const COMPACT_WINDOW_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WINDOW_WIDTH;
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
          <Illustration name={illustration} size={isCompact ? 52 : 76} />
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
