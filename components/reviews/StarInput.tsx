import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { STAR_VALUES } from '@/lib/ratings';
import { useLocale } from '@/locales/useLocale';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface StarInputProps {
  /** 0 for no selection. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row role="radiogroup" aria-label={t('rating.yourRating')} justify="center" gap="xs">
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={t('rating.stars', { count: stars })}
          haptic="tick"
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            name={stars <= value ? 'star' : 'star-outline'}
            color={stars <= value ? 'pending' : 'muted'}
            size={36}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center' },
});
