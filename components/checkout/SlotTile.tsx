import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MINUTE_MS, toClockTime } from '@/lib/berlinTime';
import { formatTime } from '@/lib/dateFormat';
import type { SlotOption } from '@/lib/ordering/slotOptions';
import { useLocale } from '@/locales/useLocale';

import { ChoiceTile } from '../menu/ChoiceTile';

interface SlotTileProps {
  slot: SlotOption;
  now: number;
  selected: boolean;
  onSelect: (slot: SlotOption) => void;
  style: StyleProp<ViewStyle>;
}

function getCaption(
  { pickupAt, isFull, isEarliest }: SlotOption,
  now: number,
  t: TFunction,
): string {
  if (isFull) return t('checkout.full');
  if (isEarliest) return t('checkout.earliest');
  const minutes = Math.ceil((pickupAt - now) / MINUTE_MS);
  return minutes < 60
    ? t('checkout.inMinutes', { minutes })
    : t('checkout.inHours', { duration: toClockTime(minutes).replace(/^0/, '') });
}

export function SlotTile({ slot, now, selected, onSelect, style }: SlotTileProps): ReactNode {
  const { t } = useLocale();
  return (
    <ChoiceTile
      title={formatTime(slot.pickupAt)}
      caption={getCaption(slot, now, t)}
      selected={selected}
      disabled={slot.isFull}
      onPress={() => onSelect(slot)}
      style={style}
    />
  );
}
