import { type ComponentRef, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SheetBackground } from '../ui/sheet/SheetParts';
import type { BottomSheetLibrary } from '../ui/sheet/useBottomSheetLibrary';
import { LIST_DRAGS_SHEET, SHEET_CONTAINER_STYLE } from './platformSettings';
import { SheetToggle, SheetToggleContext } from './SheetToggle';
import { type DiscoverLayout, SHEET_POSITIONS, type SheetPosition } from './useDiscoverLayout';

interface DraggableSheetProps {
  library: BottomSheetLibrary;
  screenLayout: DiscoverLayout;
  children: ReactNode;
}

export function DraggableSheet({
  library,
  screenLayout,
  children,
}: DraggableSheetProps): ReactNode {
  const { sheetPosition, setSheetPosition } = screenLayout;
  const { low, half, full } = screenLayout.sheetHeights;
  const snapPoints = useMemo(() => [low, half, full], [low, half, full]);
  const sheetRef = useRef<ComponentRef<BottomSheetLibrary['BottomSheet']>>(null);
  // The sheet owns its position. Feeding `onChange` back into `index` can make it oscillate.
  const [initialIndex] = useState(SHEET_POSITIONS.indexOf(sheetPosition));

  const moveSheet = (position: SheetPosition): void =>
    sheetRef.current?.snapToIndex(SHEET_POSITIONS.indexOf(position));
  const reportIndex = (index: number): void => setSheetPosition(SHEET_POSITIONS[index] ?? 'half');

  return (
    <SheetToggleContext value={{ position: sheetPosition, moveSheet }}>
      <library.GestureHandlerRootView style={styles.root}>
        <library.BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          index={initialIndex}
          snapPoints={snapPoints}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={LIST_DRAGS_SHEET}
          containerStyle={SHEET_CONTAINER_STYLE}
          backgroundComponent={SheetBackground}
          handleComponent={SheetToggle}
          onAnimate={(_fromIndex, toIndex) => reportIndex(toIndex)}
          onChange={reportIndex}
        >
          {children}
        </library.BottomSheet>
      </library.GestureHandlerRootView>
    </SheetToggleContext>
  );
}

const styles = StyleSheet.create({
  root: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
