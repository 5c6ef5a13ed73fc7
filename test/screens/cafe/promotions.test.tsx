import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RequestError } from '@/lib/api/requestError';
import { AdminPromotionsScreen } from '@/screens/admin/AdminPromotionsScreen';
import { PromotionEditorScreen } from '@/screens/operator/PromotionEditorScreen';
import { PromotionsScreen } from '@/screens/operator/PromotionsScreen';
import { fetchPromotionPage, savePromotion, setPromotionActive } from '@/services/promotions';
import { queryClient } from '@/store/queryClient';
import { buildPromotion } from '@/test/support/builders';
import type { Promotion } from '@/types/promotion';

import { renderScreen } from '../support/renderScreen';
import { OPERATOR, pressButton, pressControl, typeText } from './editorSteps';

jest.mock('@/services/promotions');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function mockPromotions(items: Promotion[]) {
  jest.mocked(fetchPromotionPage).mockResolvedValue({ items, nextCursor: null });
}

/** A mutation renders once more after its service call; the test must not end before that. */
function waitForMutations() {
  return waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

describe('the list', () => {
  test('shows how often a promotion was used', async () => {
    mockPromotions([buildPromotion({ useCount: 12 })]);
    await renderScreen(PromotionsScreen, { user: OPERATOR });
    expect(await screen.findByText('Used 12 times')).toBeOnTheScreen();
  });

  test('switches a promotion off', async () => {
    mockPromotions([buildPromotion()]);
    await renderScreen(PromotionsScreen, { user: OPERATOR });
    await pressControl('switch', 'Switched on: MORGEN10');
    await waitForMutations();
    expect(jest.mocked(setPromotionActive).mock.lastCall?.[0]).toEqual({
      scope: 'cafe',
      promotionId: 'promotion-1',
      active: false,
    });
  });

  test("shows an admin the used part of an app-wide promotion's budget", async () => {
    mockPromotions([buildPromotion({ cafeId: null, budgetCents: 50_000, discountedCents: 1200 })]);
    await renderScreen(AdminPromotionsScreen);
    expect(await screen.findByText('€12 of €500')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await renderScreen(PromotionEditorScreen, { user: OPERATOR, params: { scope: 'cafe' } });
    await typeText('Discount in percent', '10');
  });

  test("saves the Berlin date that the platform's picker returns", async () => {
    const picker = (
      Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open
    ) as jest.Mock;
    await pressButton(/^Last day/);
    await waitFor(() => expect(picker).toHaveBeenCalled());

    await act(async () =>
      picker.mock.lastCall[0].onValueChange({}, new Date('2027-02-13T23:30:00Z')),
    );
    await pressButton('Save promotion');

    await waitFor(() =>
      expect(jest.mocked(savePromotion).mock.lastCall?.[0].endsAt).toBe('2027-02-14'),
    );
    await waitForMutations();
  });

  test('shows the refusal of a code in use and keeps the typed code', async () => {
    jest
      .mocked(savePromotion)
      .mockRejectedValueOnce(new RequestError('promo_code_in_use', { field: 'code' }));
    await pressControl('radio', 'With a code');
    await typeText('Code', 'morgen10');
    await pressButton('Save promotion');

    expect(await screen.findByText(/already in use/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('morgen10');
  });
});
