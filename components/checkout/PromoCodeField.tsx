import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';

import { Button } from '../ui/Button';
import { TextField } from '../ui/form/TextField';

interface PromoCodeFieldProps {
  text: string;
  isApplying: boolean;
  error: unknown;
  onChangeText: (text: string) => void;
  onApply: () => void;
}

export function PromoCodeField({
  text,
  isApplying,
  error,
  onChangeText,
  onApply,
}: PromoCodeFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      label={t('checkout.promoCode')}
      hideLabel
      placeholder={t('checkout.promoCode')}
      icon="pricetag-outline"
      value={text}
      error={error ? getErrorText(error, t) : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChangeText}
      onSubmitEditing={onApply}
      trailing={
        text.trim() !== '' && (
          <Button
            label={t('checkout.apply')}
            variant="link"
            size="small"
            loading={isApplying}
            onPress={onApply}
            style={styles.apply}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ apply: { paddingHorizontal: spacing.xs } });
