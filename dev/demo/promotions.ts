import type { ServerContext } from '@/functions/src/core/context';
import { writePromotion } from '@/functions/src/promotions/writePromotion';
import { addDays, DAY_MS, getBerlinDate } from '@/lib/berlinTime';
import { buildPromotion } from '@/test/support/builders';
import type { Promotion } from '@/types/promotion';

import type { DemoCafe } from './cafes';
import { DEMO_CAFE_ID } from './logins';

/** `dayRange` holds the first and the last day, relative to today. */
type PromotionTemplate = Partial<Promotion> & { dayRange: [start: number, end: number] };

const DEMO_CAFE_TEMPLATES: PromotionTemplate[] = [
  { id: 'morgen10', code: 'MORGEN10', dayRange: [-20, 40], useCount: 86, discountedCents: 5418 },
  { id: 'kuchenzeit', code: 'KUCHENZEIT', kind: 'fixed', value: 150, dayRange: [7, 20] },
  {
    id: 'eroeffnung',
    code: 'EROEFFNUNG',
    value: 20,
    dayRange: [-90, -60],
    useCount: 214,
    discountedCents: 27_392,
  },
];

const OTHER_CAFE_TEMPLATES: PromotionTemplate[] = [
  { code: null, dayRange: [-5, 30] },
  { code: null, kind: 'fixed', value: 50, dayRange: [-10, 20] },
  { code: 'STAMMGAST', value: 15, dayRange: [-3, 45] },
];

const APP_TEMPLATE: PromotionTemplate = {
  id: 'willkommen',
  cafeId: null,
  code: 'WILLKOMMEN',
  kind: 'fixed',
  value: 200,
  dayRange: [-30, 60],
  maxUsesPerCustomer: 1,
  budgetCents: 200_000,
  useCount: 312,
  discountedCents: 62_400,
};

function createPromotion({ dayRange, ...fields }: PromotionTemplate, now: number): Promotion {
  const [startOffset, endOffset] = dayRange;
  return buildPromotion({
    ...fields,
    startsAt: addDays(getBerlinDate(now), startOffset),
    endsAt: addDays(getBerlinDate(now), endOffset),
    createdAt: now + Math.min(startOffset, -1) * DAY_MS,
  });
}

export async function loadDemoPromotions(context: ServerContext, cafes: DemoCafe[]): Promise<void> {
  const promotedCafeIds = cafes
    .map(({ cafe }) => cafe.id)
    .filter((cafeId) => cafeId !== DEMO_CAFE_ID)
    .filter((_, index) => index % 4 === 0);
  const templates = [
    APP_TEMPLATE,
    ...DEMO_CAFE_TEMPLATES.map((template) => ({ ...template, cafeId: DEMO_CAFE_ID })),
    ...OTHER_CAFE_TEMPLATES.flatMap((template, templateIndex) =>
      promotedCafeIds
        .filter((_, index) => index % OTHER_CAFE_TEMPLATES.length === templateIndex)
        .map((cafeId) => ({ ...template, id: `${cafeId}-promotion`, cafeId })),
    ),
  ];
  for (const template of templates) {
    const promotion = createPromotion(template, context.now());
    await context.db.runTransaction((transaction) =>
      writePromotion(context, transaction, promotion),
    );
  }
}
