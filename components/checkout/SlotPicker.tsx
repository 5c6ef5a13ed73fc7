import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectQuickSlots, type SlotOption } from '@/lib/ordering/slotOptions';
import { useLocale } from '@/locales/useLocale';

import { Banner } from '../ui/Banner';
import { HorizontalList } from '../ui/HorizontalList';
import { Section } from '../ui/Section';
import { SectionLink } from './SectionLink';
import { SlotSheet } from './SlotSheet';
import { SlotTile } from './SlotTile';

interface SlotPickerProps {
  slots: readonly SlotOption[];
  pickupAt: number | null;
  /** An earlier choice that has passed or filled up. */
  unavailableSlot: number | null;
  now: number;
  /** Null stands for the earliest slot, whichever that is when the customer pays. */
  onChange: (chosenSlot: number | null) => void;
}

function toChoice({ pickupAt, isEarliest }: SlotOption): number | null {
  return isEarliest ? null : pickupAt;
}

export function SlotPicker({
  slots,
  pickupAt,
  unavailableSlot,
  now,
  onChange,
}: SlotPickerProps): ReactNode {
  const { t } = useLocale();
  const selectedSlot = slots.find((slot) => slot.pickupAt === pickupAt);
  const [rowStartSlot, setRowStartSlot] = useState(selectedSlot ? toChoice(selectedSlot) : null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectFromSheet = (slot: SlotOption): void => {
    onChange(toChoice(slot));
    setRowStartSlot(toChoice(slot));
    setIsSheetOpen(false);
  };

  return (
    <Section
      title={t('checkout.pickupToday')}
      trailing={
        <SectionLink
          label={t('checkout.otherTime')}
          icon="time-outline"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <HorizontalList key={rowStartSlot}>
        {selectQuickSlots(slots, rowStartSlot).map((slot) => (
          <SlotTile
            key={slot.pickupAt}
            slot={slot}
            now={now}
            selected={slot.pickupAt === pickupAt}
            onSelect={() => onChange(toChoice(slot))}
            style={styles.tile}
          />
        ))}
      </HorizontalList>
      {unavailableSlot !== null && pickupAt !== null && (
        <Banner tone="pending" message={t('checkout.slotMoved', { unavailableSlot, pickupAt })} />
      )}
      {unavailableSlot !== null && pickupAt === null && (
        <Banner tone="pending" message={t('errors.slot_invalid')} />
      )}
      {isSheetOpen && (
        <SlotSheet
          slots={slots}
          pickupAt={pickupAt}
          now={now}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { minWidth: 81 } });
