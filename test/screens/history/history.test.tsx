import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { RequestError } from '@/lib/api/requestError';
import { markRefunded } from '@/lib/orderStates';
import { calculateRating } from '@/lib/ratings';
import { CafeReviewsScreen } from '@/screens/customer/CafeReviewsScreen';
import { OrderDetailScreen } from '@/screens/customer/OrderDetailScreen';
import { OrdersScreen } from '@/screens/customer/OrdersScreen';
import { ReceiptScreen } from '@/screens/customer/ReceiptScreen';
import { SpendingScreen } from '@/screens/customer/SpendingScreen';
import { fetchAllTotals } from '@/services/history/monthlyTotals';
import { watchFirstOrderPage } from '@/services/history/pastOrders';
import { printDocument, shareDocument } from '@/services/htmlDocument';
import { fetchReviewPage, submitReview } from '@/services/reviews';
import { buildCafe, buildOrder, DEFAULT_NOW } from '@/test/support/builders';
import { buildCollectedOrder, buildLateCaptureOrder } from '@/test/support/pastOrders';
import type { Order } from '@/types/order';

import { renderScreen } from '../support/renderScreen';
import { mockCafe, mockOrders, mockTotals, resetHistoryMocks } from './mockServices';

jest.mock('@/services/cafes');
jest.mock('@/services/history/monthlyTotals');
jest.mock('@/services/history/orderedItems');
jest.mock('@/services/history/pastOrders');
jest.mock('@/services/htmlDocument');
jest.mock('@/services/orders');
jest.mock('@/services/reviews');

const ORDER_ROUTE = { params: { orderId: 'order-1' } };

function buildTotals(month: string, spentCents: number) {
  const figures = { orderCount: 4, spentCents };
  return {
    month,
    ...figures,
    savedCents: 128,
    cafes: { 'cafe-2': { name: 'Zimtzeit', ...figures } },
  };
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

beforeEach(resetHistoryMocks);

describe('Orders', () => {
  test("a month's sum is its stored total, not that of the loaded orders", async () => {
    mockTotals([buildTotals('2027-01', 2310)]);
    await renderScreen(OrdersScreen);
    expect(await screen.findByText('4 collected · €23.10')).toBeOnTheScreen();
  });

  test('an empty history leads to the cafés', async () => {
    mockOrders([]);
    await renderScreen(OrdersScreen);
    expect(await screen.findByRole('button', { name: 'Find a café' })).toBeOnTheScreen();
  });

  test.each([
    ['Café', /^Zimtzeit/, { cafeId: 'cafe-2' }],
    ['Month', 'November', { month: '2026-11' }],
  ])('the %s sheet adds to the status filter', async (chipName, choiceName, expectedFilter) => {
    jest.mocked(fetchAllTotals).mockResolvedValue([buildTotals('2026-11', 900)]);
    await renderScreen(OrdersScreen);
    await pressControl('radio', 'Refunded');
    await pressControl('button', chipName);
    await pressControl('radio', choiceName);
    expect(watchFirstOrderPage).toHaveBeenLastCalledWith('customer-1', {
      status: 'refunded',
      ...expectedFilter,
    });
  });

  test('a refunded order cannot be rated', async () => {
    mockOrders([buildOrder({ status: 'refunded' })]);
    await renderScreen(OrdersScreen);
    await screen.findByText('Röstwerk');
    expect(screen.queryByText('Rate')).not.toBeOnTheScreen();
  });
});

describe('the rating sheet', () => {
  async function enterReview(text: string) {
    await renderScreen(OrdersScreen);
    await pressControl('button', 'Rate Röstwerk');
    await userEvent.paste(await screen.findByLabelText('Your review (optional)'), text);
  }

  test('asks for stars before it sends', async () => {
    await enterReview('Lovely');
    await pressControl('button', 'Send review');
    expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
    expect(submitReview).not.toHaveBeenCalled();
  });

  test.each([
    ['501 characters', 'a'.repeat(501), 'Shorten your review to 500 characters.'],
    ['a second review', 'Lovely', 'You have already rated this order.'],
  ])('gives the reason for refusing %s and keeps the text', async (_description, text, reason) => {
    jest.mocked(submitReview).mockRejectedValue(new RequestError('review_exists'));
    await enterReview(text);
    await pressControl('radio', '5 stars');
    await pressControl('button', 'Send review');
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });

  test('restores the text after it was closed', async () => {
    await enterReview('Half a thought');
    fireEvent(screen.getByLabelText('How was Röstwerk?'), 'requestClose');
    await pressControl('button', 'Rate Röstwerk');
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('Order detail', () => {
  test('shows the time of each state', async () => {
    await renderScreen(OrderDetailScreen, ORDER_ROUTE);
    const times = await screen.findAllByText(/^\d\d:\d\d$/);
    expect(times.map((time) => time.props.children)).toEqual([
      '07:45',
      '07:46',
      '07:54',
      '07:58',
      '08:01',
    ]);
  });

  const owedOrder = markRefunded(
    buildOrder(),
    { reason: 'sold_out', message: 'No oat milk' },
    DEFAULT_NOW,
  );
  test.each<[string, Order, string]>([
    ["PayPal's reference", buildCollectedOrder(), '8TK41270RB553104M'],
    ['a mixed payment', buildCollectedOrder({ creditCents: 200 }), 'PayPal and credit'],
    ["a refund's reason", owedOrder, 'An item is sold out: No oat milk'],
    ['an owed refund', owedOrder, '€6.40 is on its way back to you'],
    ['a partial refund', buildCollectedOrder({ refundedCents: 210 }), '€2.10 was returned to you'],
    [
      'the refund of a late capture',
      buildLateCaptureOrder({ creditCents: 40 }),
      '€6.00 is on its way back to you',
    ],
    ['that a declined order was free', buildOrder({ status: 'cancelled' }), 'Nothing was charged.'],
  ])('shows %s', async (_description, order, expectedText) => {
    mockOrders([order]);
    await renderScreen(OrderDetailScreen, ORDER_ROUTE);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says so if the order is unknown', async () => {
    mockOrders([]);
    await renderScreen(OrderDetailScreen, ORDER_ROUTE);
    expect(await screen.findByText('Order not found')).toBeOnTheScreen();
  });
});

describe('Receipt', () => {
  test('is shared under a name with its number', async () => {
    await renderScreen(ReceiptScreen, ORDER_ROUTE);
    await pressControl('button', 'Share or save');
    expect(shareDocument).toHaveBeenCalledWith(
      'vorbohne-receipt-order-1',
      expect.stringContaining('€6.40'),
    );
  });

  test('is printed', async () => {
    await renderScreen(ReceiptScreen, ORDER_ROUTE);
    await pressControl('button', 'Print');
    expect(printDocument).toHaveBeenCalledWith(expect.stringContaining('Röstwerk'));
  });

  test('does not exist for an unpaid attempt', async () => {
    mockOrders([buildOrder({ status: 'cancelled' })]);
    await renderScreen(ReceiptScreen, ORDER_ROUTE);
    expect(await screen.findByText('Only a paid order has a receipt.')).toBeOnTheScreen();
  });
});

describe('Spending', () => {
  test("a tapped column shows that month's cafés", async () => {
    mockTotals([buildTotals('2026-11', 900), buildTotals('2027-01', 2310)]);
    await renderScreen(SpendingScreen);
    await pressControl('radio', 'November 2026: €9.00');
    expect(screen.getByRole('button', { name: 'Zimtzeit, €9.00, 4 orders' })).toBeOnTheScreen();
  });

  test('sums a café over 12 months', async () => {
    mockTotals([buildTotals('2026-11', 900), buildTotals('2027-01', 2310)]);
    await renderScreen(SpendingScreen);
    await pressControl('radio', '12 months');
    expect(screen.getByRole('button', { name: 'Zimtzeit, €32.10, 8 orders' })).toBeOnTheScreen();
  });

  test('reaches months before the latest 12', async () => {
    mockTotals([buildTotals('2025-06', 900)]);
    await renderScreen(SpendingScreen);
    await pressControl('button', 'Earlier months');
    expect(await screen.findByRole('radio', { name: 'June 2025: €9.00' })).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    mockTotals([]);
    await renderScreen(SpendingScreen);
    expect(await screen.findByText('Nothing spent yet')).toBeOnTheScreen();
  });
});

describe('Café reviews', () => {
  test('shows the average and the reviews', async () => {
    mockCafe(buildCafe(calculateRating([1, 0, 0, 1, 1])));
    jest.mocked(fetchReviewPage).mockResolvedValue({
      items: [
        {
          id: 'review-1',
          stars: 4,
          text: 'On time.',
          itemName: 'Espresso',
          illustration: 'espresso',
          createdAt: DEFAULT_NOW,
        },
      ],
      nextCursor: null,
    });
    await renderScreen(CafeReviewsScreen, { params: { cafeId: 'cafe-1' } });
    expect(await screen.findByText('On time.')).toBeOnTheScreen();
    expect(screen.getByText('3.3')).toBeOnTheScreen();
  });

  test('says so if the link is invalid', async () => {
    await renderScreen(CafeReviewsScreen, { params: { cafeId: 'a/b' } });
    expect(await screen.findByText(/not on Vorbohne any more/)).toBeOnTheScreen();
  });
});
