/** Otherwise, the sheet would block the wheel and the keyboard until it is fully open. */
export const LIST_DRAGS_SHEET: boolean = false;

/** A browser scrolls a container with `overflow: hidden` on focus, which would shift the sheet. */
export const SHEET_CONTAINER_STYLE = { overflowX: 'clip', overflowY: 'clip' };

/** Unlike opacity, this also removes the view's controls from the keyboard's tab order. */
export const HIDDEN_STYLE = { visibility: 'hidden' };

/** Opening on focus would hide the list from anyone who tabs through the field. */
export function getSearchOpenProps(onFocus: () => void, onOpen: () => void): object {
  return { onFocus, onClick: onOpen };
}
