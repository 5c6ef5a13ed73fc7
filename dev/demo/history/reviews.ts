import type { Firestore } from 'firebase-admin/firestore';

import { getCafes } from '@/functions/src/core/collections';
import { createReviewDocuments } from '@/functions/src/reviews/createReviewDocuments';
import { createRange } from '@/lib/arrays';
import { DAY_MS, HOUR_MS } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import { calculateRating, STAR_VALUES } from '@/lib/ratings';
import type { Order } from '@/types/order';
import type { PublicReview } from '@/types/review';

import type { DemoCafe } from '../cafes';
import { DEMO_CAFE_ID } from '../logins';
import { pickRandom, type Random } from '../random';
import { type DocumentEntry, writeDocuments } from '../writeDocuments';

interface ReviewSources {
  cafes: DemoCafe[];
  /** The demo customer's orders. Each one with `reviewStars` gets its review. */
  orders: Order[];
  now: number;
  random: Random;
}

const TEXTS_BY_STARS: Record<number, string[]> = {
  1: ['Zehn Minuten gewartet, und dann war es die falsche Bestellung.'],
  2: [
    'Stand wohl schon eine Weile auf dem Tresen. Schade.',
    'Für den Preis hatte ich mehr erwartet.',
  ],
  3: [
    'Geschmacklich gut, war aber erst fünf Minuten später fertig.',
    'Solide. Die Abholecke ist schwer zu finden.',
    '',
  ],
  4: [
    'Sehr lecker und pünktlich. Morgens ist es an der Tür etwas eng.',
    'Gute Qualität, faire Preise. Ich komme wieder.',
    'Hat alles geklappt. Etwas mehr vegane Auswahl wäre schön.',
    '',
  ],
  5: [
    'Rein, Code gezeigt, raus. Und die Bahn habe ich auch noch bekommen.',
    'Auf die Minute fertig und richtig gut. Mein fester Stopp vor der Arbeit.',
    'Superfreundliches Team, sogar im größten Morgenstress.',
    '',
    'An der Schlange vorbeizugehen fühlt sich jedes Mal großartig an.',
    'Frisch, liebevoll gemacht und ordentlich verpackt.',
    'Dafür nehme ich gern einen kleinen Umweg in Kauf.',
    '',
  ],
};

const STAR_DISTRIBUTIONS = [
  [5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 4, 3],
  [5, 5, 5, 5, 5, 4, 4, 4],
  [5, 5, 5, 5, 4, 4, 4, 3, 2],
  [5, 5, 5, 5, 4, 4, 4, 4, 3, 3, 2, 1],
];

/** Every ninth café has none, so that the demo shows unrated cafés too. */
function getReviewCount({ cafe }: DemoCafe, cafeIndex: number, random: Random): number {
  if (cafe.id === DEMO_CAFE_ID) return 90;
  return cafeIndex % 9 === 2 ? 0 : 6 + Math.floor(random() * 24);
}

function createGuestReviews(
  demoCafe: DemoCafe,
  cafeIndex: number,
  { now, random }: ReviewSources,
): PublicReview[] {
  const distribution = STAR_DISTRIBUTIONS[cafeIndex % STAR_DISTRIBUTIONS.length] ?? [];
  return createRange(getReviewCount(demoCafe, cafeIndex, random)).map((index) => {
    const stars = pickRandom(random, distribution);
    const texts = TEXTS_BY_STARS[stars] ?? [];
    const { name, illustration } = pickRandom(random, demoCafe.menu);
    return {
      id: `guest-review-${index}`,
      stars,
      text: texts[(cafeIndex + index) % texts.length] ?? '',
      itemName: name,
      illustration,
      createdAt: now - Math.round((index + random()) * DAY_MS),
    };
  });
}

export async function writeDemoReviews(db: Firestore, sources: ReviewSources): Promise<void> {
  const customerReviews = sources.orders.flatMap((order, index) => {
    if (order.reviewStars === null) return [];
    const createdAt = order.pickupAt + HOUR_MS;
    return createReviewDocuments(order, {
      id: `review-${index}`,
      stars: order.reviewStars,
      text: '',
      createdAt,
    });
  });
  const entries = customerReviews.map(({ review }): DocumentEntry => [
    `${collectionPaths.reviews}/${review.orderId}`,
    review,
  ]);

  const ratingBatch = db.batch();
  for (const [cafeIndex, demoCafe] of sources.cafes.entries()) {
    const cafeId = demoCafe.cafe.id;
    const publicReviews = customerReviews
      .filter(({ review }) => review.cafeId === cafeId)
      .map(({ publicReview }) => publicReview)
      .concat(createGuestReviews(demoCafe, cafeIndex, sources));
    for (const review of publicReviews) {
      entries.push([`${collectionPaths.publicReviews(cafeId)}/${review.id}`, review]);
    }
    const starCounts = STAR_VALUES.map(
      (stars) => publicReviews.filter((review) => review.stars === stars).length,
    );
    ratingBatch.update(getCafes(db).doc(cafeId), calculateRating(starCounts));
  }
  await writeDocuments(db, entries);
  await ratingBatch.commit();
}
