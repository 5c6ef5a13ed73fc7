import type { ReactNode } from 'react';

import { MAX_ORDER_NOTE_LENGTH } from '@/lib/orderLimits';
import { useLocale } from '@/locales/useLocale';

import { TextField } from '../ui/form/TextField';

const COUNTER_FROM_LENGTH = 100;

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps): ReactNode {
  const { t } = useLocale();
  const counter = t('checkout.noteLength', {
    length: note.length,
    maxLength: MAX_ORDER_NOTE_LENGTH,
  });
  return (
    <TextField
      label={t('checkout.note')}
      hideLabel
      placeholder={t('checkout.note')}
      icon="chatbubble-outline"
      value={note}
      hint={note.length >= COUNTER_FROM_LENGTH ? counter : undefined}
      maxLength={MAX_ORDER_NOTE_LENGTH}
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}
