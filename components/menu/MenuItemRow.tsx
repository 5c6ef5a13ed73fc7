import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatEuros } from '@/lib/money';
import { MAX_LINE_QUANTITY } from '@/lib/orderLimits';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';
import type { MenuItem } from '@/types/menu';
import type { OrderLine } from '@/types/order';

import { ItemTile } from '../illustrations/ItemTile';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrow } from '../ui/useIsNarrow';

interface MenuItemRowProps {
  item: MenuItem;
  isOrderable: boolean;
  /** The quantity of all cart lines with this item. */
  cartQuantity: number;
  /** The cart line that the stepper changes. */
  latestLine: OrderLine | undefined;
  onPress: (item: MenuItem) => void;
  onChangeQuantity?: (line: OrderLine, quantity: number) => void;
}

export const MenuItemRow = memo(function MenuItemRow({
  item,
  isOrderable,
  cartQuantity,
  latestLine,
  onPress,
  onChangeQuantity,
}: MenuItemRowProps): ReactNode {
  const { t, language } = useLocale();
  const tileSize = useIsNarrow() ? 56 : 76;
  const price = formatEuros(item.priceCents, language);
  const soldOutText = t('itemOptions.soldOut');
  const otherLinesQuantity = cartQuantity - (latestLine?.quantity ?? 0);

  return (
    <Row style={styles.row}>
      <Touchable
        label={[item.name, price, !isOrderable && soldOutText].filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
        style={styles.target}
      >
        <View style={!isOrderable && styles.soldOutTile}>
          <ItemTile illustration={item.illustration} imageUrl={item.imageUrl} size={tileSize} />
        </View>
        <Column grow style={styles.texts}>
          <Text variant="rowTitle" color={isOrderable ? 'text' : 'muted'}>
            {item.name}
          </Text>
          {!!item.description && (
            <Text variant="support" color="muted" numberOfLines={2}>
              {item.description}
            </Text>
          )}
          <Row wrap>
            <Text variant="strong" color={isOrderable ? 'text' : 'muted'} numeric>
              {price}
            </Text>
            {!isOrderable && <Badge label={soldOutText} />}
          </Row>
        </Column>
        {isOrderable && !latestLine && (
          <View style={styles.addIcon}>
            <Icon name="add" size={22} color="onAccent" />
          </View>
        )}
      </Touchable>
      {latestLine && (
        <Stepper
          label={item.name}
          value={cartQuantity}
          min={0}
          max={isOrderable ? otherLinesQuantity + MAX_LINE_QUANTITY : cartQuantity}
          onChange={(quantity) => onChangeQuantity?.(latestLine, quantity - otherLinesQuantity)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: layout.gutter, borderBottomWidth: 1, borderBottomColor: colors.divider },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { gap: 2 },
  soldOutTile: { opacity: 0.4 },
  addIcon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
