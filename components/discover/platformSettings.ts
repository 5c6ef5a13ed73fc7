import type { TextInputProps, ViewStyle } from 'react-native';

/** Hides a view but keeps its layout, which the map and the sheet measure. */
export const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };

export function getSearchOpenProps(onFocus: () => void, onOpen: () => void): TextInputProps {
  return {
    onFocus: () => {
      onFocus();
      onOpen();
    },
  };
}
