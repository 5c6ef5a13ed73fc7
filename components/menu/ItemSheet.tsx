import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getBerlinDate } from '@/lib/berlinTime';
import { getDefaultOptionIds, isItemOrderable } from '@/lib/menu';
import { formatEuros } from '@/lib/money';
import type { CartLimit } from '@/lib/ordering/cartLines';
import { filterValidOptionIds, toggleOption } from '@/lib/ordering/itemSelection';
import { MAX_LINE_QUANTITY } from '@/lib/orderLimits';
import { createOrderLine, type LineProblem, resolveOrderLine } from '@/lib/orderLines';
import { getLineTotalCents, getUnitTotalCents } from '@/lib/pricing';
import { useLocale } from '@/locales/useLocale';
import type { MenuItem } from '@/types/menu';
import type { OrderLine } from '@/types/order';

import type { ReplaceCartProps } from '../cart/ReplaceCartDialog';
import { ReplaceCartPrompt } from '../cart/ReplaceCartPrompt';
import { ItemTile } from '../illustrations/ItemTile';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/sheet/Sheet';
import { Column, Row } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { AllergenNotice } from './AllergenNotice';
import { OptionGroupSection } from './OptionGroupSection';

interface ItemSheetProps {
  item: MenuItem;
  now: number;
  /** The cart line to edit. Without it, the sheet starts from the item's defaults. */
  editedLine?: OrderLine;
  /** The limit that refused the last submit. */
  exceededLimit?: CartLimit | null;
  /** Set while the submitted line conflicts with another café's cart. */
  replacePrompt?: ReplaceCartProps | null;
  onSubmit: (line: OrderLine) => void;
  onClose: () => void;
}

function ProblemBanner({ problem }: { problem: LineProblem }): ReactNode {
  const { t } = useLocale();
  const message =
    problem.reason === 'option_count_invalid'
      ? t('itemOptions.chooseGroup', { groupLabel: problem.groupLabel })
      : t(`errors.${problem.reason}`, { replace: problem });
  return <Banner tone="pending" icon="information-circle" message={message} />;
}

export function ItemSheet({
  item,
  now,
  editedLine,
  exceededLimit,
  replacePrompt,
  onSubmit,
  onClose,
}: ItemSheetProps): ReactNode {
  const { t, language } = useLocale();
  const date = getBerlinDate(now);
  const [quantity, setQuantity] = useState(editedLine?.quantity ?? 1);
  const [chosenIds, setChosenIds] = useState<readonly string[]>(
    () => editedLine?.optionIds ?? getDefaultOptionIds(item, date),
  );

  // The menu is live, so a chosen option can sell out while the sheet is open.
  const optionIds = filterValidOptionIds(item, chosenIds, date);
  const line = createOrderLine(item, optionIds, quantity);
  const problem: LineProblem | null = isItemOrderable(item, date)
    ? resolveOrderLine(item, line, date).problem
    : { reason: 'item_sold_out', itemName: item.name };

  const submitControls = (
    <>
      {problem && <ProblemBanner problem={problem} />}
      {exceededLimit && <Banner tone="danger" message={t(`cart.limits.${exceededLimit}`)} />}
      <Row wrap justify="center">
        <Stepper
          label={t('itemOptions.quantity')}
          value={quantity}
          min={1}
          max={MAX_LINE_QUANTITY}
          onChange={setQuantity}
        />
        <Button
          label={t(editedLine ? 'common.save' : 'itemOptions.add')}
          detail={formatEuros(getLineTotalCents(line), language)}
          haptic="tap"
          disabled={problem !== null}
          onPress={() => onSubmit(line)}
          style={styles.submit}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={item.name}
      footer={replacePrompt ? <ReplaceCartPrompt {...replacePrompt} /> : submitControls}
      onClose={onClose}
    >
      <Card gradient="highlight">
        <Row gap="lg">
          <ItemTile illustration={item.illustration} imageUrl={item.imageUrl} size={88} />
          <Column grow gap="xs">
            {!!item.description && <Text color="secondary">{item.description}</Text>}
            <Row wrap align="baseline">
              <Text variant="heading" numeric>
                {formatEuros(getUnitTotalCents(line), language)}
              </Text>
              <Text variant="caption" color="muted">
                {t('itemOptions.includesVat')}
              </Text>
            </Row>
          </Column>
        </Row>
        <AllergenNotice item={item} optionIds={optionIds} />
      </Card>
      {item.optionGroups.map((group) => (
        <OptionGroupSection
          key={group.id}
          group={group}
          basePriceCents={item.priceCents}
          optionIds={optionIds}
          date={date}
          onToggle={(optionId) => setChosenIds(toggleOption(group, optionIds, optionId))}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ submit: { flexGrow: 1 } });
