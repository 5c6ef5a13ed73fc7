import { createCsv } from '@/lib/csv';

test('writes a byte order mark, semicolons and CRLF', () => {
  expect(
    createCsv([
      ['Café', 'Anzahl'],
      ['Röstwerk', 2],
    ]),
  ).toBe('\ufeffCafé;Anzahl\r\nRöstwerk;2');
});

test('writes amounts with a decimal comma, also negative ones', () => {
  expect(createCsv([[{ cents: 123456 }, { cents: -64 }]])).toBe('\ufeff1234,56;-0,64');
});

test.each(['=1+1', '+49 30', '-1+1', '@SUM(A1)', ' =1+1', '=1\n+1'])('keeps %j as text', (text) => {
  expect(createCsv([[text]])).toBe(`\ufeff"'${text}"`);
});

test('quotes a cell that contains the delimiter or a quote', () => {
  expect(createCsv([['a;b', 'c"d']])).toBe('\ufeff"a;b";"c""d"');
});
