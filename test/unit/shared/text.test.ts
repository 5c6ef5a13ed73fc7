import { collapseWhitespace, normalizeText, toSearchKey } from '@/lib/text';

test('collapseWhitespace replaces line breaks, tabs and no-break spaces', () => {
  expect(collapseWhitespace('  Café\u00a0 am\r\n\tMarkt ')).toBe('Café am Markt');
});

test.each(["Café Müller's", ' cafe  muellers ', 'CAFÉ-MÜLLER’S', 'Cafe\u0301 Mu\u0308llers'])(
  'normalizeText gives one key for %j',
  (text) => expect(normalizeText(text)).toBe('cafe muellers'),
);

test.each(['München', 'Muenchen', 'MUNCHEN'])(
  'toSearchKey ignores the umlaut spelling of %j',
  (text) => expect(toSearchKey(text)).toBe('munchen'),
);

test('collapseWhitespace drops half an emoji and keeps a whole one', () => {
  expect(collapseWhitespace('Danke 🥐 \ud83e')).toBe('Danke 🥐');
});
