const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** A length limit can cut an emoji in half, and Firestore rejects the remainder as invalid UTF-8. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(/\p{Surrogate}/gu, '');
}

/** Trims the text and reduces each run of whitespace and control characters to one space. */
export function collapseWhitespace(text: string): string {
  return removeLoneSurrogates(text)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/**
 * Returns a comparison key: lower case, umlauts written out, no accents or punctuation.
 * "Café Müller's" and " cafe  muellers" both give "cafe muellers".
 */
export function normalizeText(text: string): string {
  return text
    .replace(/['’`´\u00ad]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => UMLAUT_SPELLINGS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Like `normalizeText`, but "München", "Muenchen" and "Munchen" all give "munchen". */
export function toSearchKey(text: string): string {
  return normalizeText(text).replace(/([aou])e/g, '$1');
}
