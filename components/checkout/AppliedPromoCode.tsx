import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Badge } from '../ui/Badge';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AppliedPromoCodeProps {
  code: string;
  /** False until the server has confirmed a saved code, and after it has refused it. */
  isApplied: boolean;
  error: unknown;
  /** How much more the automatic promotion would save. */
  forgoneCents: number;
  onRemove: () => void;
}

export function AppliedPromoCode({
  code,
  isApplied,
  error,
  forgoneCents,
  onRemove,
}: AppliedPromoCodeProps): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="sm">
      <Row gap="xs" style={styles.row}>
        <Icon name="pricetag" color={isApplied ? 'accent' : 'muted'} />
        <Text variant="strong" grow style={styles.code}>
          {code}
        </Text>
        <View aria-live="polite">
          {isApplied && <Badge label={t('checkout.applied')} tone="success" />}
        </View>
        <IconButton
          plain
          icon="close"
          color="muted"
          label={t('checkout.removeCode')}
          onPress={onRemove}
        />
      </Row>
      <ErrorBanner error={error} />
      {forgoneCents > 0 && (
        <Banner
          message={t('checkout.worseCode', { forgoneCents })}
          action={{ label: t('checkout.useOffer'), onPress: onRemove }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  code: { marginLeft: spacing.xs },
});
