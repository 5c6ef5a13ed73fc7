import { createRange } from '@/lib/arrays';
import {
  areLinesEqual,
  findExceededLimit,
  mergeLines,
  replaceLine,
  subtractLines,
} from '@/lib/ordering/cartLines';
import { createOrderLine, getLineKey } from '@/lib/orderLines';
import { buildMenuItem } from '@/test/support/builders';

const oat = createOrderLine(buildMenuItem(), ['regular', 'oat'], 1);
const soy = createOrderLine(buildMenuItem(), ['regular', 'soy'], 2);

test('the same item with the same options merges into one line', () => {
  expect(mergeLines([oat, soy, oat])).toEqual([{ ...oat, quantity: 2 }, soy]);
});

test('a merged line takes the price that the customer saw last', () => {
  expect(mergeLines([oat, { ...oat, unitPriceCents: 410 }])).toMatchObject([
    { unitPriceCents: 410 },
  ]);
});

test('a line edited to equal another merges with it', () => {
  expect(replaceLine([oat, soy], getLineKey(soy), { ...oat, quantity: 2 })).toEqual([
    { ...oat, quantity: 3 },
  ]);
});

test('quantity 0 removes a line', () => {
  expect(replaceLine([oat, soy], getLineKey(oat), { ...oat, quantity: 0 })).toEqual([soy]);
});

test('subtraction keeps the surplus quantity', () => {
  expect(subtractLines([oat, soy], [oat, { ...soy, quantity: 1 }])).toEqual([
    { ...soy, quantity: 1 },
  ]);
});

test.each([
  ['in another order', [soy, oat], true],
  ['with another quantity', [oat, { ...soy, quantity: 1 }], false],
  ['with a line missing', [oat], false],
])('equality of lines %s', (_, lines, expected) => {
  expect(areLinesEqual(lines, [oat, soy])).toBe(expected);
});

test.each([
  [30, 20, null],
  [1, 21, 'quantity'],
  [31, 1, 'lineCount'],
])('%i lines of quantity %i exceed the limit %s', (lineCount, quantity, expected) => {
  const lines = createRange(lineCount).map((index) => ({
    ...oat,
    itemId: `item-${index}`,
    quantity,
  }));
  expect(findExceededLimit(lines)).toBe(expected);
});
