import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import { getPromotionStatus, type PromotionStatus } from '@/lib/promotionEditor/promotionStatus';
import { useLocale } from '@/locales/useLocale';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import type { Promotion } from '@/types/promotion';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProportionBar } from '../ui/charts/ProportionBar';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Stack';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATUS_TONES: Record<PromotionStatus, Tone> = {
  running: 'success',
  scheduled: 'pending',
  paused: 'muted',
  exhausted: 'danger',
  ended: 'muted',
};

interface PromotionCardProps {
  promotion: Promotion;
  today: string;
  onPress: () => void;
  onChangeActive: (active: boolean) => void;
}

export function PromotionCard({
  promotion,
  today,
  onPress,
  onChangeActive,
}: PromotionCardProps): ReactNode {
  const { t, language } = useLocale();
  const { kind, value, code, startsAt, endsAt, budgetCents, discountedCents: cents } = promotion;
  const status = getPromotionStatus(promotion, today);
  const discountText = t(`cafeDetail.offer.${kind}`, { value });
  const codeText = code ?? t('promotionList.automatic');
  const statusText = t(`promotionList.status.${status}`);
  const periodText = `${formatDate(startsAt, 'dayMonth', language)} – ${formatDate(endsAt, 'full', language)}`;
  const usageText = t('promotionList.useCount', { count: promotion.useCount });
  const costText =
    budgetCents === null
      ? t('promotionList.discounted', { cents })
      : t('promotionList.budgetUsed', { cents, budgetCents });

  return (
    <View>
      <Touchable
        label={[discountText, codeText, statusText, periodText, usageText, costText].join(', ')}
        onPress={onPress}
      >
        <Card gradient={status === 'running' ? 'highlight' : undefined}>
          <Column style={styles.heading}>
            <Text variant="heading" color={status === 'ended' ? 'secondary' : 'text'}>
              {discountText}
            </Text>
            <Text variant="support" color="muted">
              {periodText}
            </Text>
          </Column>
          <Row wrap gap="xs">
            <Badge label={statusText} tone={STATUS_TONES[status]} />
            <Badge label={codeText} tone="accent" icon={code ? 'pricetag' : 'sparkles'} />
          </Row>
          {budgetCents === null ? (
            <Divider />
          ) : (
            <ProportionBar fraction={Math.min(cents / budgetCents, 1)} />
          )}
          <Row wrap justify="space-between" gap="xs">
            <Text variant="strong">{usageText}</Text>
            <Text variant="support" color="secondary" numeric>
              {costText}
            </Text>
          </Row>
        </Card>
      </Touchable>
      {status !== 'ended' && (
        <View style={styles.switch}>
          <Switch
            label={t('promotionList.activeSwitch', { name: code ?? discountText })}
            value={promotion.active}
            onChange={onChangeActive}
          />
        </View>
      )}
    </View>
  );
}

// The switch overlays the card, because a screen reader cannot reach a control inside a button.
const styles = StyleSheet.create({
  heading: { paddingRight: 60 },
  switch: { position: 'absolute', top: spacing.md, right: spacing.lg },
});
