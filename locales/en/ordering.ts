export const orderingTexts = {};
