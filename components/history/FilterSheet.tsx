import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { groupBy } from '@/lib/arrays';
import { formatDate } from '@/lib/dateFormat';
import type { FilterChoices } from '@/lib/history/filterChoices';
import type { HistoryFilter } from '@/lib/history/historyFilter';
import { useLocale } from '@/locales/useLocale';

import { Chip } from '../ui/Chip';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/sheet/Sheet';
import { Row } from '../ui/Stack';

export type FilterField = 'cafeId' | 'month';

interface ChoicesProps {
  choices: FilterChoices;
  value: string | undefined;
  onSelect: (value: string | undefined) => void;
}

function CafeChoices({ choices, value, onSelect }: ChoicesProps): ReactNode {
  const { t } = useLocale();
  return (
    <ListGroup>
      <ChoiceRow
        title={t('history.allCafes')}
        selected={!value}
        onPress={() => onSelect(undefined)}
      />
      {choices.cafes.map(({ id, name, orderCount, spentCents }) => (
        <ChoiceRow
          key={id}
          title={name}
          subtitle={t('history.collectedSum', { orderCount, spentCents })}
          selected={id === value}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListGroup>
  );
}

function MonthChoices({ choices, value, onSelect }: ChoicesProps): ReactNode {
  const { t, language } = useLocale();
  const monthsByYear = groupBy(choices.months, (month) => month.slice(0, 4));
  return (
    <>
      <Row>
        <Chip
          label={t('history.latestOrders')}
          selected={!value}
          onPress={() => onSelect(undefined)}
        />
      </Row>
      {[...monthsByYear].map(([year, months]) => (
        <Section key={year} title={year}>
          <Row wrap role="radiogroup" aria-label={year} style={styles.months}>
            {months.map((month) => (
              <Chip
                key={month}
                label={formatDate(month, 'month', language)}
                selected={month === value}
                onPress={() => onSelect(month)}
              />
            ))}
          </Row>
        </Section>
      ))}
    </>
  );
}

interface FilterSheetProps {
  field: FilterField;
  filter: HistoryFilter;
  query: { data: FilterChoices | undefined; error: unknown; refetch: () => unknown };
  onChange: (changes: Partial<HistoryFilter>) => void;
  onClose: () => void;
}

/** Selects the café or the month of the history filter. */
export function FilterSheet({
  field,
  filter,
  query,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useLocale();
  const isCafeField = field === 'cafeId';
  const Choices = isCafeField ? CafeChoices : MonthChoices;
  const selectValue = (value: string | undefined): void => {
    onChange({ [field]: value });
    onClose();
  };
  return (
    <Sheet
      title={t(isCafeField ? 'history.cafeSheetTitle' : 'history.monthSheetTitle')}
      onClose={onClose}
    >
      <QueryView query={query}>
        {(choices) => <Choices choices={choices} value={filter[field]} onSelect={selectValue} />}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ months: { rowGap: 2 } });
