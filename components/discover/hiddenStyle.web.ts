/** Unlike opacity, this also removes the view's controls from the keyboard's tab order. */
export const HIDDEN_STYLE = { visibility: 'hidden' };
