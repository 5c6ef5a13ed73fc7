import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Receipt, ReceiptRow } from '@/lib/history/receipt';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Monogram } from '../illustrations/Monogram';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** iOS cannot draw a dashed border on one side of a view. */
function DashedDivider(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={colors.track} strokeWidth={2} strokeDasharray="6 5" />
    </Svg>
  );
}

function ReceiptLine({ label, detail, values, isEmphasized }: ReceiptRow): ReactNode {
  const variant = isEmphasized ? 'rowTitle' : 'body';
  const color = isEmphasized ? 'text' : 'secondary';
  return (
    <Column accessible>
      <Row align="flex-start">
        <Text variant={variant} color={color} grow>
          {label}
        </Text>
        {values.map((value, index) => (
          <Text
            key={index}
            variant={variant}
            color={color}
            align="right"
            numeric
            style={styles.value}
          >
            {value}
          </Text>
        ))}
      </Row>
      {!!detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </Column>
  );
}

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactNode {
  return (
    <Card gap="lg" style={styles.card}>
      <Column align="center" gap="xs">
        <Monogram name={receipt.cafeName} size={52} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {receipt.cafeName}
        </Text>
        <Text variant="support" color="muted" align="center">
          {receipt.cafeAddress}
        </Text>
      </Column>
      {receipt.sections.map((rows, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <DashedDivider />
          <Column gap="sm">
            {rows.map((row, rowIndex) => (
              <ReceiptLine key={rowIndex} {...row} />
            ))}
          </Column>
        </Fragment>
      ))}
      <Text variant="caption" color="muted" align="center">
        {receipt.footer}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  value: { minWidth: 56, maxWidth: '85%' },
});
