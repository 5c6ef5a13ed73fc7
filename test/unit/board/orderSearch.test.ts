import { parseOrderSearch } from '@/lib/admin/orderSearch';

test.each([
  ['0472', 'pickupCode', '0472'],
  [' 04 72 ', 'pickupCode', '0472'],
  ['8tk41270rb553104m', 'paymentRef', '8TK41270RB553104M'],
  ['#9A25FA17F5F1E7DB4781AB62', 'id', '9a25fa17f5f1e7db4781ab62'],
  ['anna-lena  ÖZ', 'customerName', 'Anna-Lena Öz'],
  ['Maximiliane Schulz', 'customerName', 'Maximiliane Schulz'],
])('"%s" searches %s for %s', (text, field, value) => {
  expect(parseOrderSearch(text)).toEqual({ field, values: expect.arrayContaining([value]) });
});

test('blank text is no search', () => {
  expect(parseOrderSearch('  ')).toBeNull();
});
