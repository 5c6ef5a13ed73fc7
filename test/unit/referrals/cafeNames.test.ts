import fc from 'fast-check';

import { getSearchWords, toCafeKey } from '@/lib/referrals/cafeNames';

test.each([
  ['Café Müller', ' cafe mueller '],
  ['Café Müller', 'CAFE MULLER'],
  ['Café Müller', 'Cafe\u0301 Mu\u0308ller'],
  ['Café Müller', 'Müller Café'],
  ['Café Müller', '„Café Müller“, München'],
  ['Kaffeekante', 'Kaffee-Kante'],
  ['Krümel & Kanne', 'Krümel und Kanne'],
  ['Resi’s', 'Resis'],
  ['Weißer Hirsch', 'Weisser Hirsch'],
])('"%s" and "%s" are one café', (left, right) => {
  expect(toCafeKey(left, 'München')).toBe(toCafeKey(right, 'München'));
});

test.each([
  ['Café Müller', 'Bäckerei Müller'],
  ['Café Müller', 'Café Möller'],
  ['Café 1', 'Café 2'],
  ['Café München', 'Café'],
  ['Кофейня', 'Пекарня'],
])('"%s" and "%s" are two cafés', (left, right) => {
  expect(toCafeKey(left, 'München')).not.toBe(toCafeKey(right, 'München'));
});

test('case and surrounding spaces never change the key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zäöüßé &-]{1,30}$/), (name) => {
      expect(toCafeKey(` ${name.toUpperCase()} `, 'Köln')).toBe(toCafeKey(name, 'Köln'));
    }),
    { seed: 1 },
  );
});

test('search words leave out generic words', () => {
  expect(getSearchWords('Café am Markt', 'Köln')).toEqual(['cafeammarkt', 'ammarkt', 'markt']);
});
