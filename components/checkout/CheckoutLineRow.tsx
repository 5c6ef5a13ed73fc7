import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatEuros } from '@/lib/money';
import type { CheckoutLine } from '@/lib/ordering/checkoutLines';
import { MAX_LINE_QUANTITY } from '@/lib/orderLimits';
import { getUnitTotalCents } from '@/lib/pricing';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { ItemTile } from '../illustrations/ItemTile';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CheckoutLineRowProps {
  checkoutLine: CheckoutLine;
  onEdit: () => void;
  /** Quantity 0 removes the line. */
  onChangeQuantity: (quantity: number) => void;
}

/** Names what has changed on the menu since the line was added. */
function MenuChangeBanner({
  checkoutLine,
  onEdit,
}: Omit<CheckoutLineRowProps, 'onChangeQuantity'>): ReactNode {
  const { t } = useLocale();
  const { line, problem, previousUnitCents } = checkoutLine;
  const name = line.nameSnapshot;

  if (problem?.reason === 'item_not_found') {
    return <Banner tone="danger" message={t('checkout.itemGone', { name })} />;
  }
  if (problem) {
    return (
      <Banner
        tone="danger"
        message={t(`errors.${problem.reason}`, { replace: problem })}
        action={
          problem.reason === 'item_sold_out'
            ? undefined
            : { label: t('common.edit'), onPress: onEdit }
        }
      />
    );
  }
  if (previousUnitCents === null) return null;
  const unitCents = getUnitTotalCents(line);
  return (
    <Banner
      tone="pending"
      icon="information-circle"
      message={t('checkout.priceChanged', { name, unitCents, previousUnitCents })}
    />
  );
}

export function CheckoutLineRow({
  checkoutLine,
  onEdit,
  onChangeQuantity,
}: CheckoutLineRowProps): ReactNode {
  const { t, language } = useLocale();
  const { line, item, problem } = checkoutLine;
  const details = [
    ...line.options.map(({ label }) => label),
    formatEuros(getUnitTotalCents(line), language),
  ];

  return (
    <Column gap="sm" style={styles.line}>
      <Row>
        <Touchable
          label={t('checkout.editLine', {
            description: [line.nameSnapshot, ...details].join(', '),
          })}
          disabled={!item}
          onPress={onEdit}
          style={styles.target}
        >
          <ItemTile illustration={line.illustration} imageUrl={item?.imageUrl} />
          <Column grow>
            <Text variant="rowTitle" color={problem ? 'muted' : 'text'}>
              {line.nameSnapshot}
            </Text>
            <Text variant="support" color="muted">
              {details.join(' · ')}
            </Text>
          </Column>
        </Touchable>
        {problem ? (
          <Button
            label={t('common.remove')}
            accessibilityLabel={`${t('common.remove')}: ${line.nameSnapshot}`}
            variant="secondary"
            size="small"
            onPress={() => onChangeQuantity(0)}
          />
        ) : (
          <Stepper
            label={line.nameSnapshot}
            value={line.quantity}
            min={0}
            max={MAX_LINE_QUANTITY}
            onChange={onChangeQuantity}
          />
        )}
      </Row>
      <MenuChangeBanner checkoutLine={checkoutLine} onEdit={onEdit} />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingTop: 2,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
