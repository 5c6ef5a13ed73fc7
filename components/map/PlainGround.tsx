import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScreenOffset, type Point } from '@/lib/discover/camera';
import type { Coordinates } from '@/types/geo';
import type { Viewport } from '@/types/map';

import { GroundDrawing } from './GroundDrawing';
import { GroundPin } from './GroundPin';
import type { MapLayerProps } from './mapLayerProps';
import { isDot } from './pinStyle';
import { useGroundGesture } from './useGroundGesture';

const CAPTION_CLEARANCE = 60;

interface PlainGroundProps extends MapLayerProps {
  size: Viewport;
  bottomInset: number;
}

/** Shows the pins without any request: before consent, offline and if the map fails. */
export function PlainGround({
  pins,
  size,
  topInset,
  bottomInset,
  onPinPress,
  ...props
}: PlainGroundProps): ReactNode {
  const { camera, handlers } = useGroundGesture(props.camera, props.onCameraChange);

  const toPoint = (position: Coordinates): Point => {
    const { x, y } = getScreenOffset(position, camera);
    return { x: x + size.width / 2, y: y + (topInset + size.height - bottomInset) / 2 };
  };
  const visiblePins = pins
    .map((pin) => ({ pin, point: toPoint(pin) }))
    .filter(
      ({ point: { x, y } }) =>
        x >= 0 && x <= size.width && y >= 0 && y <= size.height - bottomInset,
    );
  const hasPinBeneath = ({ x, y }: Point): boolean =>
    visiblePins.some(
      ({ point }) => point.y > y && Math.hypot(point.x - x, point.y - y) < CAPTION_CLEARANCE,
    );
  const origin = pins.filter(({ kind }) => isDot(kind)).at(-1);

  return (
    <View {...handlers} style={styles.ground}>
      <GroundDrawing camera={camera} size={size} origin={origin} toPoint={toPoint} />
      {visiblePins.map(({ pin, point }) => (
        <GroundPin
          key={pin.id}
          pin={pin}
          point={point}
          isCaptionAbove={hasPinBeneath(point)}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, userSelect: 'none' },
});
