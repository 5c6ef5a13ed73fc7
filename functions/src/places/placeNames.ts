import { toSearchKey } from '@/lib/text';

/** Words that link a name to its qualifier, in full and abbreviated: "an der", "a. d.". */
// prettier-ignore
const CONNECTIVES = new Set([
  'a', 'am', 'an', 'auf', 'b', 'bei', 'd', 'dem', 'den', 'der', 'i', 'im', 'in', 'ob', 'ot', 'unter',
  'v', 'vom', 'von', 'vor',
]);

const ABBREVIATIONS = new Map([
  ['st', 'sankt'],
  ['hbf', 'hauptbahnhof'],
  ['westf', 'westfalen'],
  ['opf', 'oberpfalz'],
]);

const QUALIFIER_PATTERN = /\s*[(/].*| (am|an|auf|bei|im|in|ob|unter|vom|vor) .*| [abiv]\..*/;

export function isConnective(word: string): boolean {
  return CONNECTIVES.has(word);
}

/** "Frankfurt (Oder)" and "Frankfurt an der Oder" both give ["frankfurt", "oder"]. */
export function toNameWords(name: string): string[] {
  return toSearchKey(name)
    .split(' ')
    .filter((word, index) => word !== '' && (index === 0 || !isConnective(word)))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** "Halle (Saale)" gives "Halle", and "Mühldorf a. Inn" gives "Mühldorf". */
export function removeQualifier(name: string): string {
  return name.replace(QUALIFIER_PATTERN, '');
}

/** "Lutherstadt Wittenberg" gives "Wittenberg". */
export function removeTitle(name: string): string {
  return name.replace(/^(Lutherstadt|Hansestadt|Ostseebad|Nordseebad|Seebad|Kurort) /, '');
}
