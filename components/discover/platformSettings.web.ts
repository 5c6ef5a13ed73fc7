/** Unlike opacity, this also removes the view's controls from the keyboard's tab order. */
export const HIDDEN_STYLE = { visibility: 'hidden' };

/** Opening on focus would hide the list from anyone who tabs through the field. */
export function getSearchOpenProps(onFocus: () => void, onOpen: () => void): object {
  return { onFocus, onClick: onOpen };
}
