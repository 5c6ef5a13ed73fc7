import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CATEGORY_ILLUSTRATIONS, suggestIllustration } from '@/lib/menuEditor/illustrations';
import type { ItemValues } from '@/lib/menuEditor/itemForm';
import { priceSchema } from '@/lib/menuEditor/priceInput';
import { formatEuros } from '@/lib/money';
import { getDefaultVatRate } from '@/lib/starterMenu/createStarterMenu';
import { useLocale } from '@/locales/useLocale';
import { type Category, categorySchema, type IllustrationName } from '@/types/menu';

import { HeroCard } from '../editor/HeroCard';
import { UnitLabel } from '../editor/UnitLabel';
import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/form/FormTextField';
import { Section } from '../ui/Section';
import { IllustrationSheet } from './IllustrationSheet';
import { AvailabilityField, ChipField, VatField } from './ItemFields';

const DIRTY = { shouldDirty: true };

/** The item's picture and main fields. A new item's name suggests its picture and category. */
export function ItemDetails({ isNew, today }: { isNew: boolean; today: string }): ReactNode {
  const { t, language } = useLocale();
  const { control, getValues, setValue, setFocus } = useFormContext<ItemValues>();
  const [name, priceText, category, illustration] = useWatch({
    control,
    name: ['name', 'priceCents', 'category', 'illustration'],
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasChosenPicture, setHasChosenPicture] = useState(!isNew);
  const [hasChosenCategory, setHasChosenCategory] = useState(!isNew);
  const priceCents = priceSchema.safeParse(priceText).data;

  const setCategory = (nextCategory: Category): void => {
    if (getValues('vatRate') === getDefaultVatRate(category)) {
      setValue('vatRate', getDefaultVatRate(nextCategory), DIRTY);
    }
    setValue('category', nextCategory, DIRTY);
  };

  const applySuggestion = (typedName: string): void => {
    const suggestion = suggestIllustration(typedName, (key) => t(`illustrationNames.${key}`));
    if (suggestion && !hasChosenPicture) setValue('illustration', suggestion.illustration, DIRTY);
    if (suggestion && !hasChosenCategory) setCategory(suggestion.category);
  };

  const chooseCategory = (nextCategory: Category): void => {
    const illustrations = CATEGORY_ILLUSTRATIONS[nextCategory];
    if (!hasChosenPicture && !illustrations.includes(illustration)) {
      setValue('illustration', illustrations[0], DIRTY);
    }
    setCategory(nextCategory);
    setHasChosenCategory(true);
  };

  const choosePicture = (nextIllustration: IllustrationName): void => {
    setValue('illustration', nextIllustration, DIRTY);
    setHasChosenPicture(true);
    setIsPickerOpen(false);
  };

  return (
    <>
      <HeroCard
        label={t(`categories.${category}`)}
        title={name.trim() || t('itemEditor.createTitle')}
        message={priceCents === undefined ? undefined : formatEuros(priceCents, language)}
        picture={<Illustration name={illustration} size={88} />}
      >
        <Button
          size="small"
          variant="shaded"
          icon="images-outline"
          label={t('itemEditor.changePicture')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.pictureButton}
        />
      </HeroCard>
      <Section title={t('itemEditor.details')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('itemEditor.name')}
            enterKeyHint="next"
            onChange={(event) => applySuggestion(event.nativeEvent.text)}
            onSubmitEditing={() => setFocus('priceCents')}
          />
          <FormTextField
            control={control}
            name="priceCents"
            label={t('itemEditor.price')}
            inputMode="decimal"
            trailing={<UnitLabel unit="€" />}
          />
          <FormTextField control={control} name="description" label={t('itemEditor.description')} />
          <ChipField role="radiogroup" label={t('itemEditor.category')}>
            {categorySchema.options.map((value) => (
              <Chip
                key={value}
                label={t(`categories.${value}`)}
                selected={value === category}
                selectedColor="paper"
                onPress={() => chooseCategory(value)}
              />
            ))}
          </ChipField>
          <VatField prefix="" />
          <AvailabilityField prefix="" today={today} />
          <FormTextField
            control={control}
            name="imageUrl"
            label={t('itemEditor.imageUrl')}
            hint={t('itemEditor.imageUrlHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      </Section>
      {isPickerOpen && (
        <IllustrationSheet
          category={category}
          selected={illustration}
          onSelect={choosePicture}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pictureButton: { alignSelf: 'flex-start' } });
