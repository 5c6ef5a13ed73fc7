import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { groupBy } from '@/lib/arrays';
import { HOUR_MS } from '@/lib/berlinTime';
import { formatTime } from '@/lib/dateFormat';
import type { SlotOption } from '@/lib/ordering/slotOptions';
import { useLocale } from '@/locales/useLocale';

import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/sheet/Sheet';
import { Row } from '../ui/Stack';
import { SlotTile } from './SlotTile';

interface SlotSheetProps {
  slots: readonly SlotOption[];
  pickupAt: number | null;
  now: number;
  onSelect: (slot: SlotOption) => void;
  onClose: () => void;
}

function getHourStart(instant: number): number {
  return Math.floor(instant / HOUR_MS) * HOUR_MS;
}

/** All of today's slots, an hour at a time. */
export function SlotSheet({ slots, pickupAt, now, onSelect, onClose }: SlotSheetProps): ReactNode {
  const { t } = useLocale();
  const [chosenHour, setChosenHour] = useState(getHourStart(pickupAt ?? now));
  const slotsByHour = groupBy(slots, (slot) => getHourStart(slot.pickupAt));
  const hours = [...slotsByHour.keys()];
  const visibleHour = hours.find((hour) => hour >= chosenHour) ?? chosenHour;

  return (
    <Sheet title={t('checkout.chooseTime')} onClose={onClose}>
      <Section title={t('checkout.hour')}>
        <Row wrap style={styles.hours}>
          {hours.map((hour) => (
            <Chip
              key={hour}
              label={formatTime(hour)}
              selected={hour === visibleHour}
              selectedColor="paper"
              onPress={() => setChosenHour(hour)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('checkout.time')}>
        <Row wrap align="stretch" style={styles.grid}>
          {slotsByHour.get(visibleHour)?.map((slot) => (
            <SlotTile
              key={slot.pickupAt}
              slot={slot}
              now={now}
              selected={slot.pickupAt === pickupAt}
              onSelect={onSelect}
              style={styles.tile}
            />
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hours: { rowGap: 2 },
  // As tall as a full hour, so that the sheet does not move under the finger.
  grid: { minHeight: 202, alignContent: 'flex-start' },
  tile: { minWidth: '22.5%', flexGrow: 1 },
});
