import type { ReactNode } from 'react';

import { addDays, getBerlinDate } from '@/lib/berlinTime';
import { canTakeOrders } from '@/lib/cafeStatus';
import { formatDate } from '@/lib/dateFormat';
import { findNextOpening, getOpenState } from '@/lib/openingHours';
import { pickupSlots } from '@/lib/pickupSlots';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

import { Banner } from '../ui/Banner';

interface AvailabilityBannerProps {
  cafe: Cafe;
  now: number;
}

function ClosedBanner({ cafe, now }: AvailabilityBannerProps): ReactNode {
  const { t, language } = useLocale();
  const opensAt = findNextOpening(cafe, now);
  let detail: string | undefined;
  if (opensAt !== null) {
    detail =
      getBerlinDate(opensAt) === addDays(getBerlinDate(now), 1)
        ? t('cafeDetail.opensTomorrow', { opensAt })
        : t('cafeDetail.opensOn', {
            opensAt,
            day: formatDate(opensAt, 'weekdayDayMonth', language),
          });
  }
  return (
    <Banner tone="pending" icon="moon" message={t('errors.cafe_closed_today')} detail={detail} />
  );
}

/** Says why an order cannot be collected soon. Renders nothing while the café serves as usual. */
export function AvailabilityBanner({ cafe, now }: AvailabilityBannerProps): ReactNode {
  const { t } = useLocale();
  if (!canTakeOrders(cafe)) {
    return <Banner tone="pending" icon="pause-circle" message={t('errors.cafe_not_accepting')} />;
  }
  const [pickupAt] = pickupSlots(cafe, now);
  if (pickupAt === undefined) return <ClosedBanner cafe={cafe} now={now} />;
  if (!getOpenState(cafe, now).isOpen) {
    return <Banner icon="time" message={t('cafeDetail.orderAhead', { pickupAt })} />;
  }
  if (cafe.busyUntil !== null && cafe.busyUntil > now) {
    return <Banner icon="time" message={t('cafeDetail.busy', { pickupAt })} />;
  }
  return null;
}
