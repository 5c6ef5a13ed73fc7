import type { TFunction } from 'i18next';

import { addDays, getBerlinDate } from '@/lib/berlinTime';
import { formatDate, formatTime } from '@/lib/dateFormat';
import { formatEurosShort } from '@/lib/money';
import { getOpenState } from '@/lib/openingHours';
import type { Tone } from '@/theme/colors';
import type { Cafe, CafeSchedule } from '@/types/cafe';
import type { Offer } from '@/types/promotion';
import type { Language } from '@/types/user';

interface Locale {
  t: TFunction;
  language: Language;
}

interface BadgeContent {
  label: string;
  tone: Tone;
}

function formatNextOpening(opensAt: number, now: number, { t, language }: Locale): string {
  const time = formatTime(opensAt);
  const date = getBerlinDate(opensAt);
  const today = getBerlinDate(now);
  if (date === today) return t('cafeCard.opensToday', { time });
  if (date === addDays(today, 1)) return t('cafeCard.opensTomorrow', { time });
  const day = formatDate(date, date < addDays(today, 7) ? 'weekdayShort' : 'dayMonth', language);
  return t('cafeCard.opensOn', { day, time });
}

/** "Open until 18:00", "Opens tomorrow 07:00" or "Not taking orders". */
export function getOpenBadge(
  cafe: CafeSchedule & Pick<Cafe, 'acceptingOrders'>,
  now: number,
  locale: Locale,
): BadgeContent {
  const { t } = locale;
  if (!cafe.acceptingOrders) return { label: t('cafeCard.notAccepting'), tone: 'muted' };

  const state = getOpenState(cafe, now);
  if (state.isOpen) {
    const { closesAt } = state;
    const label = closesAt
      ? t('cafeCard.openUntil', { time: formatTime(closesAt) })
      : t('cafeCard.alwaysOpen');
    return { label, tone: 'success' };
  }
  const label = state.opensAt
    ? formatNextOpening(state.opensAt, now, locale)
    : t('cafeCard.closed');
  return { label, tone: 'muted' };
}

/** "10% off" or "€1 off with code". */
export function getOfferBadge(
  { kind, value, requiresCode }: Offer,
  { t, language }: Locale,
): BadgeContent {
  const amount =
    kind === 'percent' ? t('cafeCard.percent', { value }) : formatEurosShort(value, language);
  return {
    label: t(requiresCode ? 'cafeCard.offerWithCode' : 'cafeCard.offer', { amount }),
    tone: 'accent',
  };
}
