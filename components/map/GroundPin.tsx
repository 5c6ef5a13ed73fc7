import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Point } from '@/lib/discover/camera';
import { colors } from '@/theme/colors';
import { layout, radii } from '@/theme/layout';
import { pinShadow } from '@/theme/mapColors';
import type { MapPin } from '@/types/map';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CUP_PATH, CUP_SIZE, DOT_COLORS, DOT_SIZE, isDot, PIN_SIZE } from './pinStyle';

const ANCHOR_WIDTH = 120;

interface GroundPinProps {
  pin: MapPin;
  point: Point;
  isCaptionAbove: boolean;
  onPress: () => void;
}

export function GroundPin({ pin, point, isCaptionAbove, onPress }: GroundPinProps): ReactNode {
  const { kind, label, count, caption } = pin;
  const position = { left: point.x - ANCHOR_WIDTH / 2, top: point.y - layout.touchTarget / 2 };
  return (
    <View style={[styles.anchor, position]}>
      {isDot(kind) ? (
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.target, { backgroundColor: DOT_COLORS[kind].halo }]}
        >
          <View style={[styles.dot, { backgroundColor: DOT_COLORS[kind].fill }]} />
        </View>
      ) : (
        <Touchable label={label} onPress={onPress} haptic="tick" style={styles.target}>
          {kind === 'cafe' ? (
            <View style={[styles.face, styles.cafe]}>
              <Svg width={CUP_SIZE} height={CUP_SIZE} viewBox="0 0 24 24">
                <Path d={CUP_PATH} fill={colors.onAccent} />
              </Svg>
            </View>
          ) : (
            <View style={[styles.face, styles.cluster]}>
              <Text variant="strong" allowFontScaling={false}>
                {count}
              </Text>
            </View>
          )}
        </Touchable>
      )}
      {!!caption && (
        <Text
          aria-hidden
          variant="caption"
          color="secondary"
          numberOfLines={1}
          style={[styles.caption, isCaptionAbove ? styles.above : styles.beneath]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  target: {
    minWidth: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.paper,
  },
  face: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: pinShadow,
  },
  cafe: { backgroundColor: colors.accent },
  cluster: {
    paddingHorizontal: 7,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
  },
  caption: { position: 'absolute', pointerEvents: 'none' },
  above: { bottom: layout.touchTarget },
  beneath: { top: layout.touchTarget },
});
