/** Otherwise, the sheet would block the wheel and the keyboard until it is fully open. */
export const LIST_DRAGS_SHEET: boolean = false;
