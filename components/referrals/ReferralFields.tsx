import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { CallableInput } from '@/lib/api/callables';
import { getFieldErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import type { Place } from '@/types/place';

import { FormTextField } from '../ui/form/FormTextField';
import { TextField } from '../ui/form/TextField';
import { Column } from '../ui/Stack';
import { CitySuggestions } from './CitySuggestions';

interface ReferralFieldsProps {
  suggestedCities: Place[];
  onCityFocus: () => void;
}

/** The fields of the referral form. It needs a `FormProvider`. */
export function ReferralFields({ suggestedCities, onCityFocus }: ReferralFieldsProps): ReactNode {
  const { t } = useLocale();
  const { control, setFocus, setValue } = useFormContext<CallableInput<'submitReferral'>>();
  const {
    field: { ref: cityRef, value: cityText, onChange: setCityText },
    fieldState: cityState,
  } = useController({ control, name: 'city' });

  const setCity = (text: string, cityId: string | null): void => {
    setValue('cityId', cityId);
    setCityText(text);
  };

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="cafeName"
        label={t('referrals.form.cafeName')}
        icon="cafe-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('city')}
      />
      <Column gap="sm">
        <TextField
          ref={cityRef}
          label={t('referrals.form.city')}
          icon="location-outline"
          value={cityText}
          error={getFieldErrorText(cityState.error?.message, t)}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onChangeText={(text) => setCity(text, null)}
          onFocus={onCityFocus}
          onSubmitEditing={() => setFocus('note')}
        />
        <CitySuggestions
          cities={suggestedCities}
          onSelect={(city) => setCity(city.label, city.cityId)}
        />
      </Column>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('referrals.form.note')}
        placeholder={t('referrals.form.notePlaceholder')}
        hint={t('referrals.form.noteHint')}
      />
    </Column>
  );
}
