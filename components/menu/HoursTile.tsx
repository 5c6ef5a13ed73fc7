import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getBerlinDate } from '@/lib/berlinTime';
import { getOpenRanges, getOpenState } from '@/lib/openingHours';
import { formatOpenRanges } from '@/lib/ordering/hoursText';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { HoursSheet } from './HoursSheet';

/** Today's hours, for a row of tiles. It opens the week's. */
export function HoursTile({ cafe, now }: { cafe: Cafe; now: number }): ReactNode {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hoursText = formatOpenRanges(getOpenRanges(cafe, getBerlinDate(now)));
  const { isOpen } = getOpenState(cafe, now);

  return (
    <>
      <Row grow align="stretch" style={hoursText.includes(':') && styles.withMinutes}>
        <StatTile
          value={hoursText || t('cafeDetail.closedShort')}
          caption={t(isOpen ? 'cafeDetail.openToday' : 'cafeDetail.hoursToday')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && <HoursSheet cafe={cafe} now={now} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ withMinutes: { flex: 1.35 } });
