import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Modal } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { RequestError } from '@/lib/api/requestError';
import { encodePickupQr } from '@/lib/pickupQr';
import { BoardScreen } from '@/screens/operator/BoardScreen';
import { playChime } from '@/services/board/chime';
import {
  advanceOrder,
  collectOrder,
  watchActiveTickets,
  watchCollectedTickets,
} from '@/services/board/tickets';
import { watchCafe, watchMenu } from '@/services/cafes';
import {
  buildCafe,
  buildDailyHours,
  buildMenuItem,
  buildOrder,
  buildUser,
} from '@/test/support/builders';
import type { Ticket } from '@/types/order';

import { pressButton } from '../cafe/editorSteps';
import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/board/chime', () => ({ playChime: jest.fn() }));
jest.mock('@/components/ui/Toast');
jest.mock('@/services/board/tickets');
jest.mock('@/services/cafes');
jest.mock('expo-camera', () => ({ CameraView: jest.fn(), useCameraPermissions: jest.fn() }));
jest.mock('expo-keep-awake');

const ORDER = buildOrder({ note: 'Extra hot' });

const readCameraPermission = jest.fn();

function setCameraPermission(permission: object) {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission, jest.fn(), readCameraPermission] as never);
}

const Tab = createBottomTabNavigator();

function BoardBehindAnotherTab() {
  return (
    <Tab.Navigator
      initialRouteName="Other"
      tabBar={() => null}
      screenOptions={{ lazy: false, headerShown: false }}
    >
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Other">{() => null}</Tab.Screen>
    </Tab.Navigator>
  );
}

function renderBoard(tickets: Ticket[] = [ORDER], cafe = buildCafe(), Screen = BoardScreen) {
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(cafe));
  jest.mocked(watchActiveTickets).mockReturnValue(createLiveQuery(tickets));
  jest.mocked(watchCollectedTickets).mockReturnValue(createLiveQuery([]));
  return renderScreen(Screen, { user: buildUser({ role: 'operator', cafeId: cafe.id }) });
}

async function scanQrCode(data: string) {
  const props = jest.mocked(CameraView).mock.lastCall?.[0];
  await act(async () => props?.onBarcodeScanned?.({ data } as never));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(watchMenu).mockReturnValue(createLiveQuery([buildMenuItem()]));
  setCameraPermission({ granted: true });
});

test('a ticket shows the name, start time, options and note', async () => {
  await renderBoard();
  expect(await screen.findByLabelText('Mia, 08:15')).toHaveTextContent(
    /Mia.*Start by 08:05.*1 × Flat White.*Oat milk.*1 × Croissant.*Extra hot/,
  );
});

test('the board keeps the screen awake', async () => {
  await renderBoard([]);
  await screen.findByText('No orders yet today');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('an order that is already being prepared does not ring', async () => {
  await renderBoard([buildOrder({ status: 'preparing' })]);
  await screen.findByLabelText('Mia, 08:15');
  expect(playChime).not.toHaveBeenCalled();
});

test('a ticket moves before the server answers', async () => {
  jest.mocked(advanceOrder).mockReturnValue(new Promise(() => {}));
  await renderBoard();
  await pressButton('Start: Mia, 08:15');
  expect(await screen.findByRole('tab', { name: 'Preparing · 1' })).toBeOnTheScreen();
});

test('a ticket moves back if the server cannot be reached', async () => {
  let rejectRequest = (_error: Error) => {};
  jest.mocked(advanceOrder).mockReturnValue(new Promise((_, reject) => (rejectRequest = reject)));
  await renderBoard();
  await pressButton('Start: Mia, 08:15');
  await screen.findByRole('tab', { name: 'Paid · 0' });
  rejectRequest(new RequestError('unreachable'));
  expect(await screen.findByRole('tab', { name: 'Paid · 1' })).toBeOnTheScreen();
});

test('a double tap does not start the next ticket too', async () => {
  jest.mocked(advanceOrder).mockReturnValue(new Promise(() => {}));
  await renderBoard([ORDER, buildOrder({ id: 'order-2', customerName: 'Ben' })]);
  const buttons = await screen.findAllByRole('button', { name: /^Start: / });
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  for (const button of buttons) fireEvent.press(button);
  clock.mockRestore();
  await screen.findByRole('tab', { name: 'Preparing · 1' });
  expect(advanceOrder).toHaveBeenCalledTimes(1);
});

test('a suspended café is told so', async () => {
  await renderBoard([], buildCafe({ suspended: true }));
  expect(await screen.findByText('Vorbohne has suspended your café')).toBeOnTheScreen();
});

test('a QR code that stays in view is sent once', async () => {
  jest.mocked(collectOrder).mockRejectedValue(new RequestError('pickup_code_void'));
  await renderBoard();
  await pressButton('Scan or enter code');
  await screen.findByLabelText('Switch camera');
  await scanQrCode(encodePickupQr(ORDER));
  await screen.findByText('This order was refunded. Do not hand it over.');
  await scanQrCode(encodePickupQr(ORDER));
  expect(collectOrder).toHaveBeenCalledTimes(1);
});

test('a foreign QR code is named as such', async () => {
  await renderBoard();
  await pressButton('Scan or enter code');
  await screen.findByLabelText('Switch camera');
  await scanQrCode('https://example.org');
  expect(screen.getByText('This is not a Vorbohne pickup code.')).toBeOnTheScreen();
});

test('a blocked camera leads to the system settings', async () => {
  setCameraPermission({ granted: false, status: 'denied', canAskAgain: false });
  await renderBoard();
  await pressButton('Scan or enter code');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the camera permission is read again on return from the system settings', async () => {
  setCameraPermission({ granted: false, status: 'denied', canAskAgain: false });
  await renderBoard();
  await pressButton('Scan or enter code');
  await screen.findByRole('button', { name: 'Open settings' });
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
  expect(readCameraPermission).toHaveBeenCalled();
});

test('a scan that failed with a server error can be sent again', async () => {
  jest.mocked(collectOrder).mockRejectedValue(new RequestError('unknown'));
  await renderBoard();
  await pressButton('Scan or enter code');
  await screen.findByLabelText('Switch camera');
  await scanQrCode(encodePickupQr(ORDER));
  await pressButton('Try again');
  await screen.findByRole('button', { name: 'Try again' });
  expect(collectOrder).toHaveBeenCalledTimes(2);
});

test('the rejection form opens no second modal', async () => {
  await renderBoard();
  await pressButton('Details: Mia, 08:15');
  await pressButton('Reject order');
  await screen.findByRole('button', { name: 'Reject and refund' });
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('an empty board offers a retry if the menu fails to load', async () => {
  jest.mocked(watchMenu).mockReturnValue({
    key: 'failed-menu',
    subscribe: (_onData, onError) => {
      onError(new RequestError('unknown'));
      return () => {};
    },
  });
  await renderBoard([]);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('an empty board names the next opening if the café is closed for the day', async () => {
  await renderBoard([], buildCafe({ openingHours: buildDailyHours('07:00', '18:00', [1]) }));
  expect(await screen.findByText(/You open again on Mon.*11 Jan at 07:00/)).toBeOnTheScreen();
});

test('a new order shows a toast while another tab is open', async () => {
  await renderBoard([buildOrder({ id: 'unseen-order' })], buildCafe(), BoardBehindAnotherTab);
  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ title: '1 new order' })),
  );
});

test('a new order shows no toast while the board is open', async () => {
  await renderBoard([buildOrder({ id: 'unseen-order' })]);
  await screen.findByText('1 new order');
  expect(showToast).not.toHaveBeenCalled();
});

test('a short code is not sent while a scan is being checked', async () => {
  jest.mocked(collectOrder).mockReturnValue(new Promise(() => {}));
  await renderBoard();
  await pressButton('Scan or enter code');
  await screen.findByLabelText('Switch camera');
  await scanQrCode(encodePickupQr(ORDER));
  await screen.findByText('Checking the code');
  await act(async () => fireEvent.changeText(screen.getByLabelText('4-digit pickup code'), '1234'));
  expect(collectOrder).toHaveBeenCalledTimes(1);
});
