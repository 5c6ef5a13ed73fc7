import { toSearchKey } from '../text';

/** "&" and "+" are removed as punctuation, so their written forms are removed too. */
const CONJUNCTIONS = new Set(['und', 'and']);

// prettier-ignore
const GENERIC_WORDS = new Set([
  'cafe', 'caffe', 'kaffee', 'kaffeehaus', 'coffee', 'backerei', 'konditorei', 'rosterei', 'bar',
  'bistro', 'shop', 'der', 'die', 'das', 'the', 'am', 'an', 'im', 'in', 'zum', 'zur',
]);

function splitWords(text: string): string[] {
  return toSearchKey(text)
    .split(' ')
    .filter((word) => word !== '' && !CONJUNCTIONS.has(word));
}

function isDistinctive(word: string): boolean {
  return !GENERIC_WORDS.has(word);
}

/** Removes the city from "Café Müller, München", but not from "Café München". */
function getNameWords(name: string, city: string): string[] {
  const words = splitWords(name);
  const cityWords = splitWords(city);
  const leadingWords = words.slice(0, -cityWords.length);
  const endsWithCity = words.slice(-cityWords.length).join() === cityWords.join();
  return endsWithCity && leadingWords.some(isDistinctive) ? leadingWords : words;
}

/**
 * Two names in `city` with equal keys are one café. The key ignores case, accents, umlaut
 * spelling, punctuation, spaces, and "Café" at either end.
 */
export function toCafeKey(name: string, city: string): string {
  const key = getNameWords(name, city).join('');
  return key.replace(/^cafe|cafe$/, '') || key;
}

/** Returns the words under which the café index may hold a café of this name. */
export function getSearchWords(name: string, city: string): string[] {
  const words = getNameWords(name, city);
  return [...new Set([words.join(''), toCafeKey(name, city), ...words.filter(isDistinctive)])];
}
