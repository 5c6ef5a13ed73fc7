import { type ReactNode, useState } from 'react';
import { FlatList, type PointerEvent, StyleSheet, View, type ViewStyle } from 'react-native';

import { isMotionReduced } from '../ui/motion';
import { SheetBackground } from '../ui/sheet/SheetParts';
import type { CafeSheetProps } from './cafeSheetProps';
import { SheetToggle, SheetToggleContext } from './SheetToggle';
import { SHEET_POSITIONS, type SheetPosition } from './useDiscoverLayout';

/** A drag counts double when the sheet snaps, so that a short one reaches the next position. */
const SNAP_GAIN = 2;

/** Without the sheet library, which would add a third to the web build's first load. */
export function CafeSheet({ screenLayout, listProps, listRef }: CafeSheetProps): ReactNode {
  const { sheetHeights, sheetPosition, setSheetPosition } = screenLayout;
  const [drag, setDrag] = useState<{ startY: number; currentY: number } | null>(null);
  const restingHeight = sheetHeights[sheetPosition];
  const dragDistance = drag ? drag.startY - drag.currentY : 0;
  const height = Math.min(
    sheetHeights.full,
    Math.max(sheetHeights.low, restingHeight + dragDistance),
  );

  const startDrag = ({ target, nativeEvent: { pointerId, pageY } }: PointerEvent): void => {
    (target as unknown as Element).setPointerCapture(pointerId);
    setDrag({ startY: pageY, currentY: pageY });
  };

  const updateDrag = ({ nativeEvent: { pageY } }: PointerEvent): void => {
    if (drag) setDrag({ ...drag, currentY: pageY });
  };

  const endDrag = (): void => {
    const targetHeight = restingHeight + SNAP_GAIN * dragDistance;
    const getGap = (position: SheetPosition): number =>
      Math.abs(sheetHeights[position] - targetHeight);
    setSheetPosition(
      SHEET_POSITIONS.reduce((best, next) => (getGap(next) < getGap(best) ? next : best)),
    );
    setDrag(null);
  };

  return (
    <View style={[styles.sheet, { height }, !drag && !isMotionReduced() && styles.snapping]}>
      <SheetBackground />
      <View
        onPointerDown={startDrag}
        onPointerMove={updateDrag}
        onPointerUp={endDrag}
        onPointerCancel={endDrag}
        style={styles.handle}
      >
        <SheetToggleContext value={{ position: sheetPosition, moveSheet: setSheetPosition }}>
          <SheetToggle />
        </SheetToggleContext>
      </View>
      <FlatList ref={listRef} {...listProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  snapping: { transitionProperty: 'height', transitionDuration: '200ms' } as ViewStyle,
  handle: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
});
