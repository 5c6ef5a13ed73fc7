import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { sumBy } from '@/lib/arrays';
import { MINUTES_PER_DAY } from '@/lib/berlinTime';
import { formatWeekday } from '@/lib/dateFormat';
import { getWeeklyRanges, type HoursValues } from '@/lib/hours/hoursForm';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';

import { HeroCard } from '../editor/HeroCard';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function toDayShare(minutes: number): DimensionValue {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

/** Draws the typed week as seven bars, which makes a mistyped time stand out. */
export function WeekOverview(): ReactNode {
  const { t, language } = useLocale();
  const weeklyRanges = getWeeklyRanges(useWatch<HoursValues, 'days'>({ name: 'days' }));
  const openMinutes = sumBy(weeklyRanges.flat(), ({ start, end }) => end - start);

  const bars = (
    <Row aria-hidden gap="xs">
      {weeklyRanges.map((ranges, index) => (
        <Column key={index} align="center" gap="xs">
          <View style={styles.track}>
            {ranges.map(({ start, end }) => (
              <View
                key={start}
                style={[styles.range, { top: toDayShare(start), height: toDayShare(end - start) }]}
              />
            ))}
          </View>
          <Text variant="caption" color="cream" allowFontScaling={false}>
            {formatWeekday(index + 1, 'weekdayShort', language).charAt(0)}
          </Text>
        </Column>
      ))}
    </Row>
  );

  return (
    <HeroCard
      label={t('cafeHours.overview')}
      title={t('cafeHours.hourCount', { hourCount: Math.round(openMinutes / 60) })}
      message={t('cafeHours.overviewHint')}
      picture={bars}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 14, height: 72, borderRadius: 5, backgroundColor: colors.shade },
  range: { position: 'absolute', width: '100%', borderRadius: 5, backgroundColor: colors.accent },
});
