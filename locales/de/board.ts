import type { boardTexts as englishTexts } from '../en/board';

export const boardTexts: typeof englishTexts = {};
