import type { orderingTexts as englishTexts } from '../en/ordering';

export const orderingTexts: typeof englishTexts = {};
