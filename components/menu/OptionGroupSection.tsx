import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isAvailableOn } from '@/lib/menu';
import { formatEuros } from '@/lib/money';
import { countSelected } from '@/lib/ordering/itemSelection';
import { useLocale } from '@/locales/useLocale';
import type { ItemOption, OptionGroup } from '@/types/menu';
import type { Language } from '@/types/user';

import { Badge } from '../ui/Badge';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';
import { formatAllergens } from './AllergenNotice';
import { ChoiceTile } from './ChoiceTile';

interface OptionGroupSectionProps {
  group: OptionGroup;
  /** Size tiles show the full price of their size. */
  basePriceCents: number;
  optionIds: readonly string[];
  date: string;
  onToggle: (optionId: string) => void;
}

function formatSurcharge({ priceDeltaCents }: ItemOption, language: Language): string | undefined {
  if (priceDeltaCents === 0) return undefined;
  return `${priceDeltaCents > 0 ? '+' : ''}${formatEuros(priceDeltaCents, language)}`;
}

function formatRule({ minSelections: min, maxSelections: max }: OptionGroup, t: TFunction): string {
  if (min === max) return t('itemOptions.chooseExactly', { min });
  if (min > 0) return t('itemOptions.chooseRange', { min, max });
  return max === 1 ? t('itemOptions.optional') : t('itemOptions.chooseUpTo', { max });
}

export function OptionGroupSection({
  group,
  basePriceCents,
  optionIds,
  date,
  onToggle,
}: OptionGroupSectionProps): ReactNode {
  const { t, language } = useLocale();
  const selectedCount = countSelected(group, optionIds);
  const isAtMaximum = group.maxSelections > 1 && selectedCount >= group.maxSelections;
  const role = group.minSelections === 1 && group.maxSelections === 1 ? 'radio' : 'checkbox';
  const ruleTone = selectedCount < group.minSelections ? 'pending' : 'muted';

  const choices = group.options.map((option) => {
    const selected = optionIds.includes(option.id);
    const isSoldOut = !isAvailableOn(option, date);
    const soldOutText = isSoldOut ? t('itemOptions.soldOut') : undefined;
    const choiceProps = {
      title: option.label,
      selected,
      disabled: isSoldOut || (isAtMaximum && !selected),
      onPress: () => onToggle(option.id),
    };
    return group.kind === 'size' ? (
      <ChoiceTile
        key={option.id}
        {...choiceProps}
        role={role}
        caption={soldOutText ?? formatEuros(basePriceCents + option.priceDeltaCents, language)}
        style={styles.tile}
      />
    ) : (
      <ChoiceRow
        key={option.id}
        {...choiceProps}
        role={role}
        subtitle={soldOutText ?? formatAllergens(option.allergens ?? [], t)}
        value={formatSurcharge(option, language)}
      />
    );
  });

  return (
    <Section title={group.label} trailing={<Badge label={formatRule(group, t)} tone={ruleTone} />}>
      {group.kind === 'size' ? (
        <Row wrap align="stretch">
          {choices}
        </Row>
      ) : (
        <ListGroup>{choices}</ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 84 } });
