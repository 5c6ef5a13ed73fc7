import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

/** A horizontal bar filled to `fraction` (0 to 1). Decorative: show the figure beside it. */
export function ProportionBar({
  fraction,
  tone = 'accent',
}: {
  fraction: number;
  tone?: Tone;
}): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
