/** A drag on the list moves the sheet until it is fully open, and scrolls the list from there. */
export const LIST_DRAGS_SHEET: boolean = true;
