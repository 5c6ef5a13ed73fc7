import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AVAILABILITY_STATUSES,
  type AvailabilityStatus,
  getAvailabilityStatus,
  toAvailability,
} from '@/lib/menuEditor/availability';
import type { ItemValues } from '@/lib/menuEditor/itemForm';
import { toggleValue } from '@/lib/toggleValue';
import { useLocale } from '@/locales/useLocale';
import { type Allergen, allergenSchema, type VatRate } from '@/types/menu';

import { FormSegmentedControl } from '../editor/FormControls';
import { Chip } from '../ui/Chip';
import { FieldFrame, type FieldFrameProps } from '../ui/form/FieldFrame';
import { SegmentedControl } from '../ui/SegmentedControl';

// The fields that an item and its options have in common.

export type GroupPath = `optionGroups.${number}`;
export type OptionPath = `${GroupPath}.options.${number}`;

/** Empty for the item itself. */
type PathPrefix = '' | `${OptionPath}.`;

const VAT_RATES: VatRate[] = [19, 7, 0];

export function ChipField({
  role,
  children,
  ...frameProps
}: FieldFrameProps & { role: 'radiogroup' | 'group'; children: ReactNode }): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <View role={role} aria-label={frameProps.label} style={styles.chips}>
        {children}
      </View>
    </FieldFrame>
  );
}

export function AvailabilityField({
  prefix,
  today,
}: {
  prefix: PathPrefix;
  today: string;
}): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<ItemValues>();
  const { field: available } = useController({ control, name: `${prefix}available` });
  const { field: soldOutOn } = useController({ control, name: `${prefix}soldOutOn` });
  const currentStatus = getAvailabilityStatus(
    { available: available.value, soldOutOn: soldOutOn.value },
    today,
  );
  const label = t('menuEditor.availability');

  const setStatus = (status: AvailabilityStatus): void => {
    const availability = toAvailability(status, today);
    available.onChange(availability.available);
    soldOutOn.onChange(availability.soldOutOn);
  };

  return (
    <FieldFrame label={label} hint={t(`menuEditor.statusHints.${currentStatus}`)}>
      <SegmentedControl
        label={label}
        options={AVAILABILITY_STATUSES.map((value) => ({
          value,
          label: t(`menuEditor.shortStatus.${value}`),
        }))}
        value={currentStatus}
        onChange={setStatus}
      />
    </FieldFrame>
  );
}

export function AllergenField({ prefix }: { prefix: PathPrefix }): ReactNode {
  const { t } = useLocale();
  const { control } = useFormContext<ItemValues>();
  const {
    field: { value: allergens, onChange },
  } = useController({ control, name: `${prefix}allergens` });
  const isDeclaredNone = allergens?.length === 0;

  // Deselecting the last allergen gives "not declared": "none" must be stated explicitly.
  const toggleAllergen = (allergen: Allergen): void => {
    const nextAllergens = toggleValue(allergens ?? [], allergen);
    onChange(nextAllergens.length > 0 ? nextAllergens : null);
  };

  return (
    <ChipField
      role="group"
      label={t('itemEditor.contains')}
      hint={allergens === null ? t('itemEditor.allergensUndeclared') : undefined}
    >
      {allergenSchema.options.map((allergen) => (
        <Chip
          key={allergen}
          role="checkbox"
          label={t(`allergens.${allergen}`)}
          selected={allergens?.includes(allergen)}
          onPress={() => toggleAllergen(allergen)}
        />
      ))}
      <Chip
        role="checkbox"
        selectedColor="paper"
        icon="ban"
        label={t('itemEditor.noAllergens')}
        selected={isDeclaredNone}
        onPress={() => onChange(isDeclaredNone ? null : [])}
      />
    </ChipField>
  );
}

export function VatField({ prefix }: { prefix: PathPrefix }): ReactNode {
  const { t } = useLocale();
  const rates = VAT_RATES.map((rate) => ({
    value: rate,
    label: t('itemEditor.vatRate', { rate }),
  }));
  const options =
    prefix === '' ? rates : [{ value: null, label: t('itemEditor.vatAsItem') }, ...rates];
  return (
    <FieldFrame label={t('itemEditor.vat')}>
      <FormSegmentedControl<VatRate | null>
        name={`${prefix}vatRate`}
        label={t('itemEditor.vat')}
        options={options}
      />
    </FieldFrame>
  );
}

// A chip's touch target already spaces the rows.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
