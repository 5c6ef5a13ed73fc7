import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { fonts } from '@/theme/typography';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  /** Shows only the error border, for narrow fields that share one message. */
  hideError?: boolean;
  icon?: IconName;
  /** A unit or a control inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={hideError ? undefined : error}
    >
      <Row
        style={[
          styles.box,
          secureTextEntry && styles.boxWithButton,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          // Keeps the keyboard open while the focus moves to the next field.
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            plain
            color="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'kit.hideInput' : 'kit.showInput')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  boxWithButton: { paddingRight: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
