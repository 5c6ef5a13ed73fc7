import { parse } from 'papaparse';

import { createOrdersCsv } from '@/lib/history/ordersCsv';
import { i18n } from '@/locales/i18n';
import { buildCafe } from '@/test/support/builders';
import { buildCollectedOrder, TEN_PERCENT_OFF } from '@/test/support/pastOrders';
import type { Order } from '@/types/order';

function exportRow(order: Order) {
  const csv = createOrdersCsv([order], i18n.getFixedT('de'));
  return parse<Record<string, string>>(csv, { header: true, delimiter: ';' }).data[0];
}

test('writes German dates and decimal commas', () => {
  expect(exportRow(buildCollectedOrder({ promotion: TEN_PERCENT_OFF }))).toMatchObject({
    Datum: '07.01.2027',
    Abholzeit: '08:00',
    Status: 'Abgeholt',
    'Zwischensumme (EUR)': '6,40',
    'Rabatt (EUR)': '0,64',
    'Gesamt (EUR)': '5,76',
    'MwSt. 7 % (EUR)': '0,12',
    'MwSt. 19 % (EUR)': '0,62',
  });
});

test.each(['=1+1', '+49 Kaffee', '-Bohne-', '@home'])('a café named %s stays text', (name) => {
  expect(exportRow(buildCollectedOrder({}, buildCafe({ name }))).Café).toBe(`'${name}`);
});

test('a name with a semicolon and quotes stays one cell', () => {
  const name = 'Krümel; "Kanne"';
  expect(exportRow(buildCollectedOrder({}, buildCafe({ name }))).Café).toBe(name);
});
