import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { encodePickupQr } from '@/lib/pickupQr';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';
import type { Order } from '@/types/order';

import { QrCode } from '../ui/QrCode';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getPickupCodeLabel } from './pickupCodeLabel';

/** Renders nothing once the code is used or void. */
export function PickupTicket({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  if (!order.isActive || !order.pickupCode) return null;
  return (
    <View style={styles.ticket}>
      <QrCode value={encodePickupQr(order)} label={t('pickup.qrLabel')} size={180} />
      {/* iOS does not draw a dashed border on a single side. */}
      <View aria-hidden style={styles.divider}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.paperDivider}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <Row accessible role="img" aria-label={getPickupCodeLabel(order.pickupCode, t)} gap="lg">
        {[...order.pickupCode].map((digit, index) => (
          <Text key={index} variant="display" color="onAccent" numeric>
            {digit}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    alignItems: 'center',
    paddingTop: 28,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.paper,
    boxShadow: shadows.glow,
  },
  divider: { alignSelf: 'stretch', marginTop: spacing.xxl, marginBottom: spacing.md },
});
