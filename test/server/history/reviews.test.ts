import { anonymizeReviews } from '@/functions/src/reviews/anonymizeReviews';
import { HOUR_MS } from '@/lib/berlinTime';
import { buildOrder, DEFAULT_NOW } from '@/test/support/builders';
import { collectOutcomes, CUSTOMER, OPERATOR } from '@/test/support/orderFlow';
import { buildCollectedOrder, buildOrderSeries } from '@/test/support/pastOrders';

import { expectRefusal, OTHER_CUSTOMERS, setUpOrderTests } from '../orders/support/setUpOrderTests';

const { server, flow, updateCafe } = setUpOrderTests();

beforeEach(() => server.seed('orders', [buildCollectedOrder()]));

function submitReview(overrides: object = {}, caller = CUSTOMER) {
  return server.call(caller, 'submitReview', {
    orderId: 'order-1',
    stars: 5,
    text: 'On time.',
    ...overrides,
  });
}

async function submitConcurrently(starValues: number[]) {
  const orders = buildOrderSeries(starValues.length, HOUR_MS);
  await server.seed('orders', orders);
  await Promise.all(
    orders.map(({ id }, index) => submitReview({ orderId: id, stars: starValues[index] })),
  );
}

const readCafe = () => server.readDocument('cafes/cafe-1');
const readPublicReviews = () => server.readCollection('cafes/cafe-1/publicReviews');

describe('a review', () => {
  test('marks the order as rated and raises its revision', async () => {
    await submitReview({ stars: 4 });
    expect(await server.readDocument('orders/order-1')).toMatchObject({
      reviewStars: 4,
      revision: 2,
    });
  });

  test('is published without the customer and the order', async () => {
    await submitReview();
    expect(await readPublicReviews()).toEqual([
      {
        id: expect.not.stringContaining('order-1'),
        stars: 5,
        text: 'On time.',
        itemName: 'Flat White',
        illustration: 'flatWhite',
        createdAt: DEFAULT_NOW,
      },
    ]);
  });

  test('keeps line breaks and loses stray whitespace', async () => {
    await submitReview({ text: '  Hot   coffee.\r\n\r\n\r\nKind staff. ' });
    expect(await readPublicReviews()).toMatchObject([{ text: 'Hot coffee.\nKind staff.' }]);
  });

  test.each(['a', 'u\u0308', '😋'])('may have 500 times the character %s', async (character) => {
    await submitReview({ text: character.repeat(500) });
    expect(await readPublicReviews()).toHaveLength(1);
  });

  test('sends no push', async () => {
    const order = await flow.createCollectedOrder();
    const pushCount = server.pushes.length;
    await submitReview({ orderId: order.id });
    expect(server.pushes).toHaveLength(pushCount);
  });
});

describe("the café's rating", () => {
  test('is 3.33 from 3 reviews after 5, 4 and 1 stars at once', async () => {
    await submitConcurrently([5, 4, 1]);
    expect(await readCafe()).toMatchObject({
      avgRating: 3.33,
      ratingCount: 3,
      starCounts: [1, 0, 0, 1, 1],
    });
  });

  test('includes all of 20 concurrent reviews', async () => {
    await submitConcurrently(Array(20).fill(4));
    expect(await readCafe()).toMatchObject({ avgRating: 4, ratingCount: 20 });
  });

  test('is recounted from the reviews, not from its stored value', async () => {
    await updateCafe({ avgRating: 1, ratingCount: 9, starCounts: [9, 0, 0, 0, 0] });
    await submitReview();
    expect(await readCafe()).toMatchObject({ avgRating: 5, ratingCount: 1 });
  });

  test('is completed by a retry if the first request stored only the review', async () => {
    await submitReview();
    await updateCafe({ avgRating: 0, ratingCount: 0, starCounts: [0, 0, 0, 0, 0] });
    await expectRefusal(submitReview(), 'review_exists');
    expect(await readCafe()).toMatchObject({ avgRating: 5, ratingCount: 1 });
  });
});

describe('is refused:', () => {
  test('a second review, and the first one stays', async () => {
    await submitReview();
    await expectRefusal(submitReview({ stars: 1 }), 'review_exists');
    expect(await readPublicReviews()).toMatchObject([{ stars: 5 }]);
  });

  test('one of two concurrent reviews of an order', async () => {
    expect(await collectOutcomes([submitReview(), submitReview()])).toEqual([
      'ok',
      'review_exists',
    ]);
  });

  test("someone else's order", () =>
    expectRefusal(submitReview({}, OTHER_CUSTOMERS[0]), 'order_not_found'));

  test("the café's operator", () => expectRefusal(submitReview({}, OPERATOR), 'forbidden'));

  test.each(['ready', 'cancelled', 'refunded'] as const)('a %s order', async (status) => {
    await server.seed('orders', [buildOrder({ status })]);
    await expectRefusal(submitReview(), 'review_order_not_collected');
  });

  test.each([0, 6, 4.5, '5'])('%j stars', (stars) =>
    expectRefusal(submitReview({ stars }), 'review_stars_invalid'),
  );

  test('501 characters', () =>
    expectRefusal(submitReview({ text: 'a'.repeat(501) }), 'review_too_long'));
});

test('anonymizing removes the customer and the text, and keeps the stars', async () => {
  await submitReview();
  await anonymizeReviews(server.db, CUSTOMER.id);
  expect(await server.readDocument('reviews/order-1')).toMatchObject({
    customerId: null,
    text: '',
  });
  expect(await readPublicReviews()).toMatchObject([{ stars: 5, text: '' }]);
});
