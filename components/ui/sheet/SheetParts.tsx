import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, shadows } from '@/theme/layout';

// The library's own handle and background announce themselves as English "sliders".

export function SheetHandle(): ReactNode {
  return (
    <View aria-hidden style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

export function SheetBackground(): ReactNode {
  return <View style={styles.background} />;
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', paddingVertical: 10 },
  indicator: { width: 44, height: 5, borderRadius: radii.round, backgroundColor: colors.track },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
});
