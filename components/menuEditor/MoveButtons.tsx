import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

interface MoveButtonsProps {
  name: string;
  index: number;
  entryCount: number;
  onMove: (toIndex: number) => void;
}

export function MoveButtons({ name, index, entryCount, onMove }: MoveButtonsProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={t('menuEditor.moveUp', { name })}
        haptic="tick"
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('menuEditor.moveDown', { name })}
        haptic="tick"
        disabled={index === entryCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
