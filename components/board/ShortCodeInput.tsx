import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { typography } from '@/theme/typography';

import { FieldFrame } from '../ui/form/FieldFrame';

const DIGIT_COUNT = 4;

/** Submits on the last digit and clears itself, so that the next code can be typed at once. */
export function ShortCodeInput({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const { t } = useLocale();
  const inputRef = useRef<OtpInputRef>(null);

  const submitCode = (code: string): void => {
    inputRef.current?.clear();
    onSubmit(code);
  };

  return (
    <FieldFrame label={t('handOver.codeLabel')}>
      <OtpInput
        ref={inputRef}
        type="numeric"
        numberOfDigits={DIGIT_COUNT}
        // The keyboard would cover the camera.
        autoFocus={false}
        focusColor={colors.accent}
        onFilled={submitCode}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': t('handOver.codeLabel'),
          autoComplete: 'off',
          textContentType: 'none',
          keyboardAppearance: 'dark',
        }}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: styles.digitBox,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  digits: { gap: spacing.sm },
  digitBox: {
    flex: 1,
    height: 68,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  digit: { ...typography.title, color: colors.text },
});
