import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '@/lib/arrays';
import { gradients, monogramGradients } from '@/theme/colors';

import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';

/** Skipped, so that "Café Lindenhof" gets an L and not the C of every other café. */
const GENERIC_PREFIX = /^(caf[eé]|kaffee|bäckerei|das|der|die|the)\s+/i;

/** A café's initial on a gradient. Both follow from the name, so every screen shows the same. */
export function Monogram({ name, size = 56 }: { name: string; size?: number }): ReactNode {
  const initial = /[\p{L}\p{N}]/u.exec(name.replace(GENERIC_PREFIX, ''))?.[0].toUpperCase();
  const nameHash = sumBy([...name], (character) => character.charCodeAt(0));
  return (
    <View aria-hidden style={[styles.monogram, { width: size, height: size }]}>
      <Gradient
        colors={monogramGradients[nameHash % monogramGradients.length] ?? gradients.hero}
        radius={size * 0.29}
      />
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ monogram: { alignItems: 'center', justifyContent: 'center' } });
