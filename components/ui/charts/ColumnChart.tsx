import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, gradients } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Gradient } from '../Gradient';
import { playHaptic } from '../haptics';
import { Text } from '../Text';

export interface ChartColumn {
  key: string;
  value: number;
  /** Shown under the column; omit it to thin out a dense axis. */
  axisLabel?: string;
  /** The column's text form, such as "January: €23.10". */
  description: string;
}

interface ColumnChartProps {
  label: string;
  columns: readonly ChartColumn[];
  /** While null, every column is highlighted. */
  selectedKey: string | null;
  onSelect: (key: string) => void;
  height?: number;
}

const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH = 56;

export function ColumnChart({
  label,
  columns,
  selectedKey,
  onSelect,
  height = 132,
}: ColumnChartProps): ReactNode {
  const maxValue = Math.max(1, ...columns.map((column) => column.value));
  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {columns.map(({ key, value, axisLabel, description }) => {
        const isSelected = key === selectedKey;
        const isHighlighted = isSelected || (selectedKey === null && value > 0);
        const selectColumn = (): void => {
          playHaptic('tick');
          onSelect(key);
        };
        return (
          <Pressable
            key={key}
            role="radio"
            aria-checked={isSelected}
            aria-label={description}
            onPress={selectColumn}
            style={styles.column}
          >
            <View style={[styles.plot, { height }]}>
              <View
                style={[
                  styles.bar,
                  { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height) },
                ]}
              >
                {isHighlighted && <Gradient colors={gradients.accent} direction="vertical" />}
              </View>
            </View>
            {!!axisLabel && (
              <Text
                variant={isSelected ? 'badge' : 'caption'}
                color={isSelected ? 'text' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.axisLabel}
              >
                {axisLabel}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: { width: '70%', maxWidth: 40, justifyContent: 'flex-end' },
  bar: { borderRadius: 6, overflow: 'hidden', backgroundColor: colors.accentDimmed },
  axisLabel: { width: AXIS_LABEL_WIDTH, pointerEvents: 'none' },
});
