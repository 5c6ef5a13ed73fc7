import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { toneFills } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import type { Order } from '@/types/order';

import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The attempts at an owed refund. Renders nothing for any other order. */
export function RefundProgress({ refund }: Pick<Order, 'refund'>): ReactNode {
  const { t } = useLocale();
  if (refund?.state !== 'owed') return null;
  const { failureCount, lastError, nextAttemptAt, pendingRefundId } = refund;
  const isFailing = failureCount > 0 && pendingRefundId === null;
  const tone = isFailing ? 'danger' : 'pending';
  return (
    <Column style={[styles.box, { backgroundColor: toneFills[tone] }]}>
      <Text variant="strong" color={tone}>
        {isFailing
          ? t('adminRefunds.failures', { count: failureCount })
          : t('adminRefunds.pending')}
      </Text>
      {isFailing && <Text variant="caption">{lastError}</Text>}
      <Text variant="support" color="secondary">
        {t('adminRefunds.nextAttempt', { time: nextAttemptAt })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ box: { padding: spacing.md, borderRadius: radii.input } });
