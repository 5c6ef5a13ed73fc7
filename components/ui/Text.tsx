import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '@/theme/colors';
import { type TextVariant, typography } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular figures, for money and times. */
  numeric?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

/** Text that is already large scales less with the system font size. */
const LARGE_FONT_SIZE = 22;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  numeric,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      android_hyphenationFrequency="normal"
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        numeric && styles.numeric,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
});
