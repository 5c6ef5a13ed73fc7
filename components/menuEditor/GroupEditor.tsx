import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { getAvailabilityStatus } from '@/lib/menuEditor/availability';
import { createOptionValues, type ItemValues, type OptionValues } from '@/lib/menuEditor/itemForm';
import { formatPriceInput } from '@/lib/menuEditor/priceInput';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';
import { MAX_OPTIONS_PER_GROUP } from '@/types/menu';

import { FieldRow } from '../editor/FieldRow';
import { FormStepperRow } from '../editor/FormControls';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { FormTextField } from '../ui/form/FormTextField';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { GroupPath, OptionPath } from './ItemFields';
import { OptionSheet } from './OptionSheet';

/** The decimal keypad has no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const SURCHARGE_WIDTH = 78;

interface OptionFieldsProps {
  path: OptionPath;
  option: OptionValues;
  index: number;
  today: string;
  onOpenSheet: () => void;
}

function OptionFields({ path, option, index, today, onOpenSheet }: OptionFieldsProps): ReactNode {
  const { t, language } = useLocale();
  const { control } = useFormContext<ItemValues>();
  const fieldLabel = t('itemEditor.optionName', { number: index + 1 });
  const name = option.label.trim() || fieldLabel;
  const status = getAvailabilityStatus(option, today);
  const allergenNames = option.allergens?.map((allergen) => t(`allergens.${allergen}`));
  const notes = [
    option.isDefault && t('itemEditor.isDefault'),
    status !== 'available' && t(`menuEditor.status.${status}`),
    !!allergenNames?.length && t('itemOptions.allergens', { names: allergenNames.join(', ') }),
  ];

  return (
    <FieldRow
      names={[`${path}.label`, `${path}.priceDeltaCents`]}
      hint={notes.filter(Boolean).join(' · ')}
    >
      <Column grow>
        <FormTextField
          control={control}
          name={`${path}.label`}
          label={fieldLabel}
          hideLabel
          hideError
        />
      </Column>
      <Column style={styles.surcharge}>
        <FormTextField
          control={control}
          name={`${path}.priceDeltaCents`}
          label={t('itemEditor.optionSurcharge', { name })}
          placeholder={formatPriceInput(0, language)}
          keyboardType={SIGNED_KEYBOARD}
          hideLabel
          hideError
        />
      </Column>
      <Column style={styles.sheetButton}>
        <IconButton
          plain
          icon="ellipsis-vertical"
          label={t('itemEditor.optionDetails', { name })}
          onPress={onOpenSheet}
        />
      </Column>
    </FieldRow>
  );
}

/** The fields of one option group. */
export function GroupEditor({ path, today }: { path: GroupPath; today: string }): ReactNode {
  const { t } = useLocale();
  const { control, setValue } = useFormContext<ItemValues>();
  const { fields, append, move, remove } = useFieldArray({ control, name: `${path}.options` });
  const { options, minSelections, maxSelections } = useWatch({ control, name: path });
  const [sheetIndex, setSheetIndex] = useState<number | null>(null);

  const addOption = (): void => {
    const allowsAnySelection = minSelections === 0 && maxSelections === fields.length;
    if (allowsAnySelection) setValue(`${path}.maxSelections`, maxSelections + 1);
    append(createOptionValues(randomUUID()));
  };

  const moveOption = (fromIndex: number, toIndex: number): void => {
    move(fromIndex, toIndex);
    setSheetIndex(toIndex);
  };

  const removeOption = (index: number): void => {
    const remainingCount = fields.length - 1;
    setValue(`${path}.minSelections`, Math.min(minSelections, remainingCount));
    setValue(`${path}.maxSelections`, Math.min(maxSelections, remainingCount));
    setSheetIndex(null);
    remove(index);
  };

  return (
    <>
      <FormTextField control={control} name={`${path}.label`} label={t('itemEditor.groupName')} />
      <Column gap="md">
        <Row aria-hidden justify="space-between" style={styles.columnTitles}>
          <Text variant="support" color="secondary">
            {t('itemEditor.option')}
          </Text>
          <Text variant="support" color="secondary" style={styles.surchargeTitle}>
            {t('itemEditor.surcharge')}
          </Text>
        </Row>
        {fields.map((field, index) => (
          <OptionFields
            key={field.id}
            path={`${path}.options.${index}`}
            option={options[index] ?? field}
            index={index}
            today={today}
            onOpenSheet={() => setSheetIndex(index)}
          />
        ))}
        <Text variant="support" color="muted">
          {t('itemEditor.surchargeHint')}
        </Text>
        <Button
          size="small"
          variant="secondary"
          icon="add"
          label={t('itemEditor.addOption')}
          disabled={fields.length >= MAX_OPTIONS_PER_GROUP}
          onPress={addOption}
        />
      </Column>
      <Column>
        <FormStepperRow
          name={`${path}.minSelections`}
          title={t('itemEditor.minSelections')}
          min={0}
          max={maxSelections}
        />
        <Divider />
        <FormStepperRow
          name={`${path}.maxSelections`}
          title={t('itemEditor.maxSelections')}
          min={Math.max(minSelections, 1)}
          max={fields.length}
        />
      </Column>
      {sheetIndex !== null && (
        <OptionSheet
          groupPath={path}
          index={sheetIndex}
          today={today}
          onMove={(toIndex) => moveOption(sheetIndex, toIndex)}
          onRemove={() => removeOption(sheetIndex)}
          onClose={() => setSheetIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columnTitles: { paddingRight: layout.touchTarget - spacing.md, marginBottom: -spacing.sm },
  surchargeTitle: { minWidth: SURCHARGE_WIDTH },
  surcharge: { width: SURCHARGE_WIDTH },
  // The button's padding extends into the row's gap and the card's padding.
  sheetButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
