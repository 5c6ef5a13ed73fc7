import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { ToastHost } from '@/components/ui/Toast';
import { createOverview } from '@/lib/discover/cafeCounts';
import { createTiles } from '@/lib/discover/createTiles';
import { RequestError } from '@/lib/api/requestError';
import { DiscoverScreen } from '@/screens/customer/DiscoverScreen';
import { findPlaces } from '@/functions/src/places/findPlaces';
import { searchPlaces } from '@/services/places';
import { subscribeToTiles, watchAppOffers, watchOverview } from '@/services/tiles';
import { useDiscoverStore } from '@/store/discoverStore';
import { clearPersistedStores } from '@/store/persistedStore';
import { useTileStore } from '@/store/tileStore';
import { buildCafe, buildUser } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@/services/tiles');
jest.mock('@/services/places');
jest.mock('@/hooks/history/useUsualOrder');

const LEIPZIG = { lat: 51.34, lng: 12.37 };
const LOCATION = {
  coords: { latitude: LEIPZIG.lat, longitude: LEIPZIG.lng },
} as Location.LocationObject;
const OFFER = {
  kind: 'percent',
  value: 10,
  startsAt: '2027-01-01',
  endsAt: '2027-01-31',
  requiresCode: false,
} as const;
const TILES = createTiles([
  buildCafe({
    ...LEIPZIG,
    id: 'near',
    name: 'Café Nah',
    lat: 51.342,
    avgRating: 4.2,
    ratingCount: 12,
    offers: [OFFER],
  }),
  buildCafe({
    ...LEIPZIG,
    id: 'far',
    name: 'Café Fern',
    lat: 51.38,
    avgRating: 4.9,
    ratingCount: 3,
    openingHours: [],
  }),
]);

function buildPermission(status: `${Location.PermissionStatus}`) {
  return { status, granted: status === 'granted' } as Location.LocationPermissionResponse;
}

async function findCafeNames() {
  return (await screen.findAllByText(/^Café \w+$/)).map((text) => text.props.children);
}

beforeEach(async () => {
  await clearPersistedStores();
  jest.clearAllMocks();
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(buildPermission('granted'));
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue(buildPermission('granted'));
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(LOCATION);
  jest.mocked(watchAppOffers).mockReturnValue(createLiveQuery(null));
  jest.mocked(watchOverview).mockReturnValue(createLiveQuery(createOverview(TILES)));
  jest.mocked(searchPlaces).mockImplementation(async ({ query }) => findPlaces(query));
  jest.mocked(subscribeToTiles).mockImplementation((tileIds, onTiles) => {
    void Promise.resolve().then(() =>
      onTiles(tileIds.map((id) => TILES.find((tile) => tile.id === id) ?? { id, cards: {} })),
    );
    return () => {};
  });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('the list', () => {
  test('shows rating, distance, open state and offer', async () => {
    await renderScreen(DiscoverScreen);
    const name = 'Café Nah, 4.2 stars from 12 reviews, 220 m, Open until 18:00, 10% off';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('can be sorted by rating', async () => {
    await renderScreen(DiscoverScreen);
    await fireEventAsync.press(await screen.findByRole('button', { name: /^By distance/ }));
    expect(await findCafeNames()).toEqual(['Café Fern', 'Café Nah']);
  });

  test.each(['Open now', 'Offers'])('can be filtered by %j', async (name) => {
    await renderScreen(DiscoverScreen);
    await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
    expect(await findCafeNames()).toEqual(['Café Nah']);
  });

  test('shows the saved cafés before the position or the server answers', async () => {
    useTileStore.setState({ tiles: TILES });
    useDiscoverStore.setState({ focus: { kind: 'device', ...LEIPZIG, zoom: null } });
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    jest.mocked(subscribeToTiles).mockReturnValue(() => {});
    await renderScreen(DiscoverScreen);
    expect(await findCafeNames()).toEqual(['Café Nah', 'Café Fern']);
  });

  test('can be retried after an error', async () => {
    jest.mocked(subscribeToTiles).mockImplementationOnce((_tileIds, _onTiles, onError) => {
      onError(new RequestError('unknown'));
      return () => {};
    });
    await renderScreen(DiscoverScreen);
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(await findCafeNames()).toHaveLength(2);
  });
});

describe('location', () => {
  test('is explained before the system asks for it', async () => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(buildPermission('undetermined'));
    await renderScreen(DiscoverScreen);
    await screen.findByText('Cities with cafés');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Use my location' }));
    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });

  test("opens Android's location settings dialog only after a press", async () => {
    await renderScreen(DiscoverScreen);
    await findCafeNames();
    await userEvent.press(
      await screen.findByRole('button', { name: 'Go to my location', busy: false }),
    );
    expect(jest.mocked(Location.getCurrentPositionAsync).mock.calls).toMatchObject([
      [{ mayShowUserSettingsDialog: false }],
      [{ mayShowUserSettingsDialog: true }],
    ]);
  });

  test('offers the system settings if it is denied', async () => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue(buildPermission('denied'));
    await renderScreen(() => (
      <>
        <DiscoverScreen />
        <ToastHost />
      </>
    ));
    await findCafeNames();
    await userEvent.press(
      await screen.findByRole('button', { name: 'Go to my location', busy: false }),
    );
    await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('falls back to search if it is switched off', async () => {
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockRejectedValue(new Error('Location services are disabled'));
    await renderScreen(DiscoverScreen);
    expect(await screen.findByRole('button', { name: 'Search for a place' })).toBeOnTheScreen();
  });

  test('falls back to search after 8 seconds without an answer', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    await renderScreen(DiscoverScreen);
    await act(() => jest.advanceTimersByTimeAsync(8000));
    expect(await screen.findByText('We could not find your location')).toBeOnTheScreen();
  });

  test('uses the last known position while the current one is pending', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(LOCATION);
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    await renderScreen(DiscoverScreen);
    expect(await findCafeNames()).toHaveLength(2);
  });

  test('does not undo a search by arriving late', async () => {
    let resolveLocation!: (location: Location.LocationObject) => void;
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockReturnValue(new Promise((resolve) => (resolveLocation = resolve)));
    await renderScreen(DiscoverScreen);
    await userEvent.type(screen.getByRole('searchbox'), 'Gohlis', { submitEditing: true });
    await screen.findByRole('heading', { name: 'Gohlis, Leipzig' });

    await act(async () => resolveLocation(LOCATION));
    expect(screen.getByRole('heading', { name: 'Gohlis, Leipzig' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('finds a nearby café by name even if the server is unreachable', async () => {
    jest.mocked(searchPlaces).mockRejectedValue(new RequestError('unreachable'));
    await renderScreen(DiscoverScreen);
    await userEvent.type(screen.getByRole('searchbox'), 'fern');
    await screen.findByText(/cannot be reached/);
    expect(await findCafeNames()).toEqual(['Café Fern']);
  });

  test('offers an earlier search again', async () => {
    await renderScreen(DiscoverScreen);
    await userEvent.type(screen.getByRole('searchbox'), 'Gohlis', { submitEditing: true });
    await screen.findByRole('heading', { name: 'Gohlis, Leipzig' });

    await fireEventAsync(screen.getByRole('searchbox'), 'focus');
    expect(screen.getByRole('button', { name: 'Gohlis, Leipzig, Sachsen' })).toBeOnTheScreen();
  });

  test('reports no failure for half a postcode', async () => {
    await renderScreen(DiscoverScreen);
    await userEvent.type(screen.getByRole('searchbox'), '041');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByText('Place not found.')).toBeNull();
  });
});

describe('the WebView', () => {
  const queryWebView = () =>
    screen.queryByLabelText('Map of cafés', { includeHiddenElements: true });
  const postFromPage = (event: object) =>
    act(() => queryWebView()!.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
  const renderWithConsent = () =>
    renderScreen(DiscoverScreen, { user: buildUser({ mapConsent: true }) });

  test('does not exist before consent', async () => {
    await renderScreen(DiscoverScreen);
    await findCafeNames();
    expect(queryWebView()).toBeNull();
  });

  test("loads the script with the web app's address as its referer", async () => {
    await renderWithConsent();
    expect(queryWebView()!.props.source).toEqual({
      baseUrl: 'https://vorbohne.example',
      html: expect.stringContaining('https://maps.vorbohne.example/script.js'),
    });
  });

  test('does not navigate away from the map page', async () => {
    await renderWithConsent();
    expect(queryWebView()!.props.onShouldStartLoadWithRequest({ url: 'intent://maps' })).toBe(
      false,
    );
  });

  test('leaves the pins on the plain ground if the page reports an error', async () => {
    await renderWithConsent();
    await postFromPage({ type: 'error' });
    expect(await screen.findByRole('button', { name: 'Pin: Café Nah' })).toBeOnTheScreen();
  });

  test('is mounted again after the system ends its process', async () => {
    await renderWithConsent();
    const terminatedWebView = queryWebView()!;
    await act(() => terminatedWebView.props.onRenderProcessGone());
    expect(terminatedWebView).not.toBeOnTheScreen();
    expect(queryWebView()).toBeOnTheScreen();
  });

  test('times out if the page never answers', async () => {
    await renderWithConsent();
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(screen.getByText('The map did not load.')).toBeOnTheScreen();
  });
});
