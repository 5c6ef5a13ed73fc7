import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatTime } from '@/lib/dateFormat';
import { getDisplayStatus } from '@/lib/displayStatus';
import { useLocale } from '@/locales/useLocale';
import { radii, spacing } from '@/theme/layout';
import type { Order } from '@/types/order';

import { useIsNarrow } from '../ui/useIsNarrow';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

function getHeadline(order: Order, t: TFunction): { title: string; hint: string | null } {
  const status = getDisplayStatus(order);
  switch (status) {
    case 'paid':
    case 'preparing':
    case 'ready':
    case 'collected':
      return {
        title: t(`pickup.headlines.${status}`),
        hint: t(`pickup.hints.${status}`, { collectedAt: order.statusTimes.collected }),
      };
    case 'not_collected':
      return { title: t('orderStatus.not_collected'), hint: t('pickup.notCollectedHint') };
    default: {
      const refundReason = order.refund && t(`refundReasons.${order.refund.reason}`);
      const cancelReason = order.cancelReason && t(`cancelReasons.${order.cancelReason}`);
      return { title: t(`orderStatus.${status}`), hint: refundReason ?? cancelReason };
    }
  }
}

export function StatusHeadline({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const { title, hint } = getHeadline(order, t);
  const isNarrow = useIsNarrow();
  useAnnouncement(title);

  return (
    <Row>
      <Column grow role="status" aria-live="polite">
        <Text role="heading" aria-level={2} variant={isNarrow ? 'heading' : 'subtitle'}>
          {title}
        </Text>
        <Text color="muted">{hint}</Text>
      </Column>
      {order.isActive && (
        <Card accessible style={styles.pickupTime}>
          <Text variant="label" color="muted">
            {t('pickup.pickup')}
          </Text>
          <Text variant="heading">{formatTime(order.pickupAt)}</Text>
        </Card>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pickupTime: {
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
});
