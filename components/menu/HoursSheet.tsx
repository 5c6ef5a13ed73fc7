import type { ReactNode } from 'react';

import { createRange } from '@/lib/arrays';
import { addDays, getBerlinDate } from '@/lib/berlinTime';
import { formatDate } from '@/lib/dateFormat';
import { getWindowsOpeningOn, isPublicHoliday } from '@/lib/openingHours';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/sheet/Sheet';

const DAY_COUNT = 7;

interface DayRowProps {
  cafe: Cafe;
  date: string;
  isToday: boolean;
}

function DayRow({ cafe, date, isToday }: DayRowProps): ReactNode {
  const { t, language } = useLocale();
  const windowTexts = getWindowsOpeningOn(cafe, date).map(
    ({ opens, closes }) => `${opens}–${closes}`,
  );
  const details = [
    formatDate(date, 'dayMonth', language),
    isPublicHoliday(date, cafe.state) && t('cafeDetail.publicHoliday'),
    cafe.hoursExceptions.some((exception) => exception.date === date) &&
      t('cafeDetail.specialHours'),
  ];
  return (
    <ListRow
      title={isToday ? t('common.today') : formatDate(date, 'weekday', language)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={windowTexts.sort().join('\n') || t('cafeDetail.closed')}
    />
  );
}

interface HoursSheetProps {
  cafe: Cafe;
  now: number;
  onClose: () => void;
}

/** Lists the next seven dates, so that holidays and exceptions are already applied. */
export function HoursSheet({ cafe, now, onClose }: HoursSheetProps): ReactNode {
  const { t } = useLocale();
  const today = getBerlinDate(now);
  return (
    <Sheet title={t('cafeDetail.openingHours')} onClose={onClose}>
      <ListGroup>
        {createRange(DAY_COUNT).map((dayOffset) => (
          <DayRow
            key={dayOffset}
            cafe={cafe}
            date={addDays(today, dayOffset)}
            isToday={dayOffset === 0}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
