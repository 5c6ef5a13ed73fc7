import type { CSSProperties, ReactNode } from 'react';

import { colors } from '@/theme/colors';
import { fonts } from '@/theme/typography';

import { DATE_BOX_STYLE, type DateInputProps } from './dateInputProps';

const INPUT_STYLE: CSSProperties = {
  ...DATE_BOX_STYLE,
  boxSizing: 'border-box',
  width: '100%',
  color: colors.text,
  colorScheme: 'dark',
  outlineColor: colors.accent,
  fontFamily: fonts.semiBold,
  fontSize: 16,
};

/** The browser's date picker. It reports an empty string while the date is incomplete. */
export function DateInput({
  label,
  value,
  minDate,
  isInvalid,
  onChange,
}: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      min={minDate}
      max="2099-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={{ ...INPUT_STYLE, borderColor: isInvalid ? colors.danger : colors.border }}
    />
  );
}
