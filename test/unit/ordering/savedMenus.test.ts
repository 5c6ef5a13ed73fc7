import { createRange } from '@/lib/arrays';
import { MAX_MENU_ITEMS } from '@/lib/menu';
import { addSavedMenu, type CafeMenu, MAX_SAVED_MENUS } from '@/lib/ordering/savedMenus';
import { buildCafe, buildMenuItem } from '@/test/support/builders';

const item = buildMenuItem();
const buildCafeMenu = (id: string, itemCount = 1) => ({
  cafe: buildCafe({ id }),
  menu: createRange(itemCount).map(() => item),
});
const getCafeIds = (menus: CafeMenu[]) => menus.map(({ cafe }) => cafe.id);
const fullList = createRange(MAX_SAVED_MENUS).map((index) => buildCafeMenu(`cafe-${index}`));
const oldestId = `cafe-${MAX_SAVED_MENUS - 1}`;

test('a reopened café replaces its saved copy', () => {
  const latest = buildCafeMenu('a', 2);
  expect(addSavedMenu([buildCafeMenu('a')], latest, undefined)).toEqual([latest]);
});

test('the least recently opened menu is evicted', () => {
  expect(getCafeIds(addSavedMenu(fullList, buildCafeMenu('new'), undefined))).toEqual([
    'new',
    ...getCafeIds(fullList.slice(0, -1)),
  ]);
});

test("the menu of the cart's café is not evicted", () => {
  expect(getCafeIds(addSavedMenu(fullList, buildCafeMenu('new'), oldestId))).toContain(oldestId);
});

test('the size limit holds one largest menu and still keeps small ones', () => {
  const savedMenus = [buildCafeMenu('large', MAX_MENU_ITEMS), buildCafeMenu('small')];
  expect(
    getCafeIds(addSavedMenu(savedMenus, buildCafeMenu('new', MAX_MENU_ITEMS), undefined)),
  ).toEqual(['new', 'small']);
});
