import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface ProgressStepsProps {
  labels: readonly string[];
  currentIndex: number;
  tone?: Tone;
}

export function ProgressSteps({
  labels,
  currentIndex,
  tone = 'accent',
}: ProgressStepsProps): ReactNode {
  const { t } = useLocale();
  const summary = t('kit.step', {
    step: currentIndex + 1,
    stepCount: labels.length,
    label: labels[currentIndex],
  });
  return (
    <Row accessible role="img" aria-label={summary} align="flex-start" style={styles.steps}>
      {labels.map((label, index) => (
        <Column key={label} grow style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && { backgroundColor: colors[tone] }]} />
          <Text
            variant={index === currentIndex ? 'badge' : 'caption'}
            color={index === currentIndex ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { gap: 6 },
  bar: { height: 5, borderRadius: radii.round, backgroundColor: colors.track },
});
