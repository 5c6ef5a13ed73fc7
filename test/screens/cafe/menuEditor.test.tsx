import { screen, waitFor } from '@testing-library/react-native';

import { createRange } from '@/lib/arrays';
import { MAX_MENU_ITEMS } from '@/lib/menu';
import { MenuEditorScreen } from '@/screens/operator/MenuEditorScreen';
import { MenuItemEditorScreen } from '@/screens/operator/MenuItemEditorScreen';
import { MenuPreviewScreen } from '@/screens/operator/MenuPreviewScreen';
import { watchCafe, watchMenu } from '@/services/cafes';
import { writeMenuChanges } from '@/services/menuEditor';
import { buildCafe, buildMenuItem } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';
import { OPERATOR, pressButton, pressControl, typeText } from './editorSteps';

jest.mock('@/services/cafes');
jest.mock('@/services/menuEditor');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const menu = [buildMenuItem({ id: 'flat-white' }), buildMenuItem({ id: 'espresso' })];

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(buildCafe()));
  jest.mocked(watchMenu).mockReturnValue(createLiveQuery(menu));
});

async function waitForChanges() {
  await waitFor(() => expect(writeMenuChanges).toHaveBeenCalled());
  return jest.mocked(writeMenuChanges).mock.lastCall?.[1];
}

describe('Menu Editor', () => {
  beforeEach(() => renderScreen(MenuEditorScreen, { user: OPERATOR }));

  test('marks an item as sold out today', async () => {
    await pressControl('switch', 'Available: Espresso');
    await pressButton(/^Sold out today/);
    expect(await waitForChanges()).toEqual([
      { id: 'espresso', available: true, soldOutOn: '2027-01-08' },
    ]);
  });

  test('moves an item up', async () => {
    await pressControl('radio', 'Sort');
    await pressButton('Move up: Espresso');
    expect(await waitForChanges()).toEqual([
      { id: 'espresso', sortIndex: 0 },
      { id: 'flat-white', sortIndex: 1 },
    ]);
  });
});

describe('the item editor', () => {
  function renderEditor(itemId?: string) {
    return renderScreen(MenuItemEditorScreen, { user: OPERATOR, params: { itemId } });
  }

  test('derives the picture, category and VAT of a new item from its name', async () => {
    await renderEditor();
    await typeText('Name', 'Almond croissant');
    await typeText('Price including VAT', '3,5');
    await pressButton('Save item');
    expect(await waitForChanges()).toMatchObject([
      {
        illustration: 'croissant',
        category: 'snack',
        vatRate: 7,
        priceCents: 350,
        allergens: null,
      },
    ]);
  });

  test('expands a collapsed group to show its error', async () => {
    await renderEditor('flat-white');
    await pressButton(/^Size:/);
    await typeText('Surcharge: Large', '1.234');
    await pressButton(/^Size:/);
    await pressButton('Save item');
    expect(await screen.findByText(/amount is ambiguous/)).toBeOnTheScreen();
    expect(writeMenuChanges).not.toHaveBeenCalled();
  });

  test('copies a group to another item', async () => {
    await renderEditor('flat-white');
    await pressButton(/^Milk:/);
    await pressButton('Copy to other items');
    await pressControl('checkbox', /^Espresso/);
    await pressButton('Copy to 1 item');
    expect(await waitForChanges()).toMatchObject([
      { id: 'espresso', optionGroups: [{ label: 'Extras' }, { label: 'Milk' }] },
    ]);
  });

  test('explains an unknown item', async () => {
    await renderEditor('unknown');
    expect(await screen.findByText('Item not found')).toBeOnTheScreen();
  });

  test('refuses a new item on a full menu', async () => {
    const fullMenu = createRange(MAX_MENU_ITEMS).map((index) =>
      buildMenuItem({ id: `item-${index}` }),
    );
    jest.mocked(watchMenu).mockReturnValue(createLiveQuery(fullMenu));
    await renderEditor();
    expect(await screen.findByText('Your menu is full')).toBeOnTheScreen();
  });
});

test("the preview opens the customer's item sheet", async () => {
  await renderScreen(MenuPreviewScreen, { user: OPERATOR });
  await pressButton(/^Flat White,/);
  expect(await screen.findByRole('radio', { name: /^Oat milk/ })).toBeOnTheScreen();
});
