import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

export interface DateInputProps {
  label: string;
  /** YYYY-MM-DD, like `minDate`. */
  value: string;
  minDate?: string;
  isInvalid: boolean;
  onChange: (date: string) => void;
}

/** Matches the box of `TextField`. */
export const DATE_BOX_STYLE = {
  minHeight: 52,
  paddingLeft: 14,
  paddingRight: 14,
  borderRadius: radii.input,
  borderWidth: 1.5,
  borderStyle: 'solid',
  borderColor: colors.border,
  backgroundColor: colors.raised,
} as const;
