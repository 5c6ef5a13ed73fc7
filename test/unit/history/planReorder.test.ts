import { planReorder } from '@/lib/history/planReorder';
import { createOrderLine } from '@/lib/orderLines';
import { buildMenuItem, buildOrderLines } from '@/test/support/builders';
import { changeOption, deleteOption } from '@/test/support/menuEdits';

const TODAY = '2027-01-08';
const flatWhite = buildMenuItem({ id: 'flat-white' });
const croissant = buildMenuItem({ id: 'croissant' });
const cookie = buildMenuItem({ id: 'cookie' });
const oatLine = createOrderLine(flatWhite, ['regular', 'oat'], 1);
const vanillaLine = createOrderLine(flatWhite, ['regular', 'oat', 'vanilla'], 2);
const croissantLine = createOrderLine(croissant, [], 1);

test('an unchanged menu gives the same lines and no changes', () => {
  const lines = buildOrderLines();
  expect(planReorder(lines, [flatWhite, croissant], TODAY)).toEqual({ lines, changes: [] });
});

test('names a sold-out line, a repriced line and a deleted option', () => {
  const lines = [createOrderLine(cookie, [], 1), croissantLine, oatLine];
  const menu = [
    { ...cookie, soldOutOn: TODAY },
    { ...croissant, priceCents: 240 },
    deleteOption(flatWhite, 'oat'),
  ];
  expect(planReorder(lines, menu, TODAY)).toMatchObject({
    lines: [{ itemId: 'croissant', unitPriceCents: 240 }],
    changes: [
      { kind: 'item_sold_out', previousLine: { itemId: 'cookie' }, isLineKept: false },
      { kind: 'repriced', previousCents: 210, currentCents: 240, isLineKept: true },
      { kind: 'required_option_unavailable', optionLabels: 'Oat milk', isLineKept: false },
    ],
  });
});

test.each([
  ['deleted', deleteOption(flatWhite, 'oat')],
  ['sold out today', changeOption(flatWhite, 'oat', { soldOutOn: TODAY })],
  ['switched off', changeOption(flatWhite, 'oat', { available: false })],
])('a milk that is %s is not replaced by the default', (_description, item) => {
  expect(planReorder([oatLine], [item], TODAY).lines).toEqual([]);
});

test('names an option whose label changed under the same id', () => {
  const menu = [changeOption(flatWhite, 'oat', { label: 'Almond milk' })];
  expect(planReorder([oatLine], menu, TODAY).changes).toMatchObject([
    { kind: 'renamed', previousName: 'Oat milk', currentName: 'Almond milk' },
  ]);
});

test('names a renamed item', () => {
  const menu = [{ ...croissant, name: 'Almond croissant' }];
  expect(planReorder([croissantLine], menu, TODAY).changes).toMatchObject([
    { kind: 'renamed', currentName: 'Almond croissant' },
  ]);
});

test('names a changed option price', () => {
  const menu = [changeOption(flatWhite, 'oat', { priceDeltaCents: 0 })];
  expect(planReorder([oatLine], menu, TODAY).changes).toMatchObject([
    { kind: 'repriced', previousCents: 430, currentCents: 390 },
  ]);
});

test('keeps a line without its unavailable extra and says so', () => {
  const plan = planReorder([vanillaLine], [deleteOption(flatWhite, 'vanilla')], TODAY);
  expect(plan.lines).toMatchObject([{ optionIds: ['regular', 'oat'], quantity: 2 }]);
  expect(plan.changes[0]).toMatchObject({ kind: 'option_omitted', optionLabels: 'Vanilla syrup' });
});

test('merges lines that become equal', () => {
  const plan = planReorder([oatLine, vanillaLine], [deleteOption(flatWhite, 'vanilla')], TODAY);
  expect(plan.lines).toEqual([{ ...oatLine, quantity: 3 }]);
});

test('leaves out an item that has a new required group', () => {
  const menu = [{ ...croissant, optionGroups: flatWhite.optionGroups }];
  expect(planReorder([croissantLine], menu, TODAY)).toMatchObject({
    lines: [],
    changes: [{ kind: 'options_changed' }],
  });
});

test('leaves out hidden and missing items', () => {
  expect(planReorder(buildOrderLines(), [{ ...flatWhite, deleted: true }], TODAY)).toMatchObject({
    lines: [],
    changes: [{ kind: 'item_deleted' }, { kind: 'item_deleted' }],
  });
});

test('an item that was sold out yesterday is available again', () => {
  const menu = [{ ...croissant, soldOutOn: '2027-01-07' }];
  expect(planReorder([croissantLine], menu, TODAY).changes).toEqual([]);
});
