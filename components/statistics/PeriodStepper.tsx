import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PeriodStepperProps {
  unit: 'day' | 'month';
  title: string;
  /** The neighbouring dates or months; undefined at either end of the range. */
  previous: string | undefined;
  next: string | undefined;
  onSelect: (value: string) => void;
}

export function PeriodStepper({
  unit,
  title,
  previous,
  next,
  onSelect,
}: PeriodStepperProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row>
      <IconButton
        icon="arrow-back"
        label={t(`statistics.previous.${unit}`)}
        haptic="tick"
        disabled={!previous}
        onPress={() => previous && onSelect(previous)}
      />
      <Text variant="heading" align="center" aria-live="polite" grow>
        {title}
      </Text>
      <IconButton
        icon="arrow-forward"
        label={t(`statistics.next.${unit}`)}
        haptic="tick"
        disabled={!next}
        onPress={() => next && onSelect(next)}
      />
    </Row>
  );
}
