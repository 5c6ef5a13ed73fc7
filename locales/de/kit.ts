import type { kitTexts as englishTexts } from '../en/kit';

export const kitTexts: typeof englishTexts = {};
