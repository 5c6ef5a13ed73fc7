import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { CafeProfile } from '@/lib/api/cafes';
import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { getErrorField } from '../editor/fieldErrors';
import { FieldRow } from '../editor/FieldRow';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/form/FormTextField';
import { HorizontalList } from '../ui/HorizontalList';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';

interface AddressSectionProps {
  geocodingError: unknown;
  /** The cities that the typed postcode belongs to. */
  suggestedCities: string[];
}

export function AddressSection({
  geocodingError,
  suggestedCities,
}: AddressSectionProps): ReactNode {
  const { t } = useLocale();
  const { control, setFocus, setValue } = useFormContext<CafeProfile>();
  const { touchedFields, isSubmitted, defaultValues } = useFormState({ control });
  // A city that is being typed for the first time is incomplete, not wrong.
  const isCityEntered = touchedFields.city || isSubmitted || !!defaultValues?.city;
  const refusedField = isCityEntered ? getErrorField(geocodingError) : undefined;
  const refusalText = refusedField && getErrorText(geocodingError, t);

  return (
    <Section title={t('cafeProfile.address')}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('cafeProfile.name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('street')}
        />
        <FormTextField
          control={control}
          name="street"
          label={t('cafeProfile.street')}
          autoCapitalize="words"
          autoComplete="street-address"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('postcode')}
        />
        <FieldRow names={['postcode', 'city']} error={refusalText}>
          <Column style={styles.postcode}>
            <FormTextField
              control={control}
              name="postcode"
              label={t('cafeProfile.postcode')}
              error={refusedField === 'postcode' ? refusalText : undefined}
              hideError
              inputMode="numeric"
              autoComplete="postal-code"
              onSubmitEditing={() => setFocus('city')}
            />
          </Column>
          <Column style={styles.city}>
            <FormTextField
              control={control}
              name="city"
              label={t('cafeProfile.city')}
              error={refusedField === 'city' ? refusalText : undefined}
              hideError
              autoCapitalize="words"
              autoCorrect={false}
            />
          </Column>
        </FieldRow>
        {suggestedCities.length > 0 && (
          <HorizontalList>
            {suggestedCities.map((city) => (
              <Chip
                key={city}
                role="button"
                icon="location"
                label={city}
                onPress={() => setValue('city', city, { shouldDirty: true })}
              />
            ))}
          </HorizontalList>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ postcode: { flex: 3 }, city: { flex: 5 } });
