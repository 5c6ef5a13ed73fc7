import { type ComponentRef, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  BottomSheetFlatList,
  GestureHandlerRootView,
} from '../ui/sheet/bottomSheetLibrary';
import { SheetBackground } from '../ui/sheet/SheetParts';
import type { CafeSheetProps } from './cafeSheetProps';
import { SheetToggle, SheetToggleContext } from './SheetToggle';
import { SHEET_POSITIONS, type SheetPosition } from './useDiscoverLayout';

export function CafeSheet({ screenLayout, listProps, listRef }: CafeSheetProps): ReactNode {
  const { sheetPosition, setSheetPosition } = screenLayout;
  const { low, half, full } = screenLayout.sheetHeights;
  const snapPoints = useMemo(() => [low, half, full], [low, half, full]);
  const sheetRef = useRef<ComponentRef<typeof BottomSheet>>(null);
  // The sheet owns its position. Feeding `onChange` back into `index` can make it oscillate.
  const [initialIndex] = useState(SHEET_POSITIONS.indexOf(sheetPosition));

  const moveSheet = (position: SheetPosition): void =>
    sheetRef.current?.snapToIndex(SHEET_POSITIONS.indexOf(position));
  const reportIndex = (index: number): void => setSheetPosition(SHEET_POSITIONS[index] ?? 'half');

  return (
    <SheetToggleContext value={{ position: sheetPosition, moveSheet }}>
      <GestureHandlerRootView style={styles.root}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          index={initialIndex}
          snapPoints={snapPoints}
          animateOnMount={false}
          enableDynamicSizing={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetToggle}
          onAnimate={(_fromIndex, toIndex) => reportIndex(toIndex)}
          onChange={reportIndex}
        >
          <BottomSheetFlatList ref={listRef} {...listProps} />
        </BottomSheet>
      </GestureHandlerRootView>
    </SheetToggleContext>
  );
}

const styles = StyleSheet.create({
  root: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
