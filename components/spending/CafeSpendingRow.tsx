import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { CafeSpending } from '@/types/spending';

import { Monogram } from '../illustrations/Monogram';
import { ProportionBar } from '../ui/charts/ProportionBar';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ValueRow } from '../ui/ValueRow';

interface CafeSpendingRowProps {
  cafe: CafeSpending;
  /** The sum over all cafés. */
  totalCents: number;
  onPress: () => void;
}

export function CafeSpendingRow({ cafe, totalCents, onPress }: CafeSpendingRowProps): ReactNode {
  const { t, language } = useLocale();
  const spentText = formatEuros(cafe.spentCents, language);
  const countText = t('history.orderCount', { count: cafe.orderCount });
  return (
    <Touchable
      label={`${cafe.name}, ${spentText}, ${countText}`}
      onPress={onPress}
      style={styles.row}
    >
      <Monogram name={cafe.name} size={44} />
      <Column grow gap="xs">
        <ValueRow variant="strong" label={cafe.name} value={spentText} />
        <ProportionBar fraction={totalCents === 0 ? 0 : cafe.spentCents / totalCents} />
        <Text variant="caption" color="muted">
          {countText}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
