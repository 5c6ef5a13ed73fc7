import type { TextInputProps, ViewStyle } from 'react-native';

/** A drag on the list moves the sheet until it is fully open, and scrolls the list from there. */
export const LIST_DRAGS_SHEET: boolean = true;

export const SHEET_CONTAINER_STYLE: ViewStyle = {};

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
