import { DAY_MS } from '@/lib/berlinTime';
import { normalizeText } from '@/lib/text';
import { buildCafe, buildDailyHours } from '@/test/support/builders';
import type { Cafe, OpeningHours } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';

import { CAFE_TABLE } from './cafeTable';
import { DEMO_CAFE_ID, DEMO_LOGINS } from './logins';
import { createDemoMenu } from './menus';

export interface DemoCafe {
  cafe: Cafe;
  menu: MenuItem[];
}

const WORKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

const WEEKLY_HOURS: OpeningHours[][] = [
  buildDailyHours('06:30', '22:00'),
  [...buildDailyHours('07:00', '16:00', WORKDAYS), ...buildDailyHours('09:00', '17:00', WEEKEND)],
  [...buildDailyHours('09:00', '12:00'), ...buildDailyHours('14:00', '19:00')],
  buildDailyHours('05:00', '01:00'),
  [...buildDailyHours('06:00', '20:00', WORKDAYS), ...buildDailyHours('08:00', '18:00', [6])],
];

export function createDemoCafes(now: number): DemoCafe[] {
  const locations = CAFE_TABLE.flatMap(({ city, state, rows }) =>
    rows.map(([name, street, postcode, lat, lng]) => ({
      name,
      street,
      postcode,
      city,
      state,
      lat,
      lng,
    })),
  );
  return locations.map((location, index) => {
    const id = normalizeText(location.name).replaceAll(' ', '-');
    const isDemoCafe = id === DEMO_CAFE_ID;
    const cafe = buildCafe({
      ...location,
      id,
      ownerId: isDemoCafe ? DEMO_LOGINS.operator.id : `operator-${id}`,
      openingHours: isDemoCafe
        ? buildDailyHours('00:00', '24:00')
        : WEEKLY_HOURS[index % WEEKLY_HOURS.length],
      prepMinutes: index % 3 === 1 ? 5 : 10,
      createdAt: now - 400 * DAY_MS,
    });
    return { cafe, menu: createDemoMenu(id, index) };
  });
}
