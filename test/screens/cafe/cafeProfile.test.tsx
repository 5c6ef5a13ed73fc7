import { screen, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/lib/api/requestError';
import { JoinInvitationScreen } from '@/screens/auth/JoinInvitationScreen';
import { CafeHoursScreen } from '@/screens/operator/CafeHoursScreen';
import { CafeProfileScreen } from '@/screens/operator/CafeProfileScreen';
import { geocodeCafeAddress, saveCafeHours, saveCafeProfile } from '@/services/cafeEditor';
import { watchCafe } from '@/services/cafes';
import { getCurrentPosition, requestLocationPermission } from '@/services/location';
import { searchPlaces } from '@/services/places';
import { buildCafe, buildDailyHours } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';
import { OPERATOR, pressButton, typeText } from './editorSteps';

jest.mock('@/services/cafeEditor');
jest.mock('@/services/cafes');
jest.mock('@/services/location');
jest.mock('@/services/places');
jest.mock('@react-native-community/datetimepicker', () => ({}));

const cafe = buildCafe({ openingHours: buildDailyHours('07:00', '18:00', [1]) });

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(cafe));
  jest.mocked(searchPlaces).mockResolvedValue([]);
  jest.mocked(geocodeCafeAddress).mockResolvedValue(cafe);
  jest.mocked(saveCafeProfile).mockResolvedValue(cafe);
  jest.mocked(saveCafeHours).mockResolvedValue(cafe);
});

describe('Café Profile', () => {
  test("saves the device's position as the pin", async () => {
    const pin = { lat: 51.3406, lng: 12.3747 };
    jest.mocked(requestLocationPermission).mockResolvedValue('granted');
    jest.mocked(getCurrentPosition).mockResolvedValue(pin);
    await renderScreen(CafeProfileScreen, { user: OPERATOR });

    await pressButton('Use my position');
    await screen.findByText('Placed by you');
    await pressButton('Save');

    await waitFor(() =>
      expect(saveCafeProfile).toHaveBeenCalledWith(expect.objectContaining({ pin })),
    );
  });

  test('explains a denied location permission', async () => {
    jest.mocked(requestLocationPermission).mockResolvedValue('denied');
    await renderScreen(CafeProfileScreen, { user: OPERATOR });
    await pressButton('Use my position');
    expect(await screen.findByText(/Allow location access/)).toBeOnTheScreen();
  });

  test('names the city that the postcode belongs to', async () => {
    const params = { field: 'city', postcode: '04109', city: 'Leipzig' };
    await renderScreen(CafeProfileScreen, { user: OPERATOR });
    jest
      .mocked(geocodeCafeAddress)
      .mockRejectedValue(new RequestError('postcode_city_mismatch', params));
    await typeText('City', 'Dresden');
    expect(await screen.findByText(/04109 belongs to Leipzig/)).toBeOnTheScreen();
  });

  test('keeps the typed text after a failed save', async () => {
    jest.mocked(saveCafeProfile).mockRejectedValue(new RequestError('unreachable'));
    await renderScreen(CafeProfileScreen, { user: OPERATOR });

    await typeText('Café name', 'Neuwerk');
    await pressButton('Save');

    expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Café name')).toHaveDisplayValue('Neuwerk');
  });

  test('starts the first run with the code of an invitation link', async () => {
    await renderScreen(JoinInvitationScreen, { user: null, params: { code: 'k7mp2xq9' } });
    await screen.unmountAsync();
    await renderScreen(CafeProfileScreen, { user: { ...OPERATOR, cafeId: null } });
    expect(screen.getByLabelText('Invitation code (optional)')).toHaveDisplayValue('K7MP-2XQ9');
  });
});

describe('Opening hours', () => {
  beforeEach(() => renderScreen(CafeHoursScreen, { user: OPERATOR }));

  test("copies Monday's hours to the other workdays", async () => {
    await typeText('Monday: opens', '6.30');
    await pressButton('Copy Monday to other days');
    await pressButton('Copy hours');
    await pressButton('Save');

    const openingHours = buildDailyHours('06:30', '18:00', [1, 2, 3, 4, 5]);
    await waitFor(() =>
      expect(saveCafeHours).toHaveBeenCalledWith(expect.objectContaining({ openingHours })),
    );
  });

  test('clears an overlap error when the other window is corrected', async () => {
    await pressButton('Add a period: Monday');
    await typeText('Monday, period 2: opens', '14');
    await typeText('Monday, period 2: closes', '19');
    await pressButton('Save');
    await screen.findByText(/overlap with another period/);

    await typeText('Monday: closes', '12');

    await waitFor(() =>
      expect(screen.queryByText(/overlap with another period/)).not.toBeOnTheScreen(),
    );
  });

  test('repeats the request once the warning about paid orders is confirmed', async () => {
    jest
      .mocked(saveCafeHours)
      .mockRejectedValueOnce(new RequestError('orders_outside_hours', { orderCount: 2 }));
    await pressButton('Save');
    await screen.findByText(/outside the new hours: 2\./);

    await pressButton('Save anyway');

    await waitFor(() =>
      expect(saveCafeHours).toHaveBeenLastCalledWith(expect.objectContaining({ confirmed: true })),
    );
  });
});

test('an invitation link with a malformed code still offers the sign-up', async () => {
  await renderScreen(JoinInvitationScreen, { user: null, params: { code: 'K7M' } });
  expect(screen.getByText(/code in this link is incomplete/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign up my café' })).toBeOnTheScreen();
});
