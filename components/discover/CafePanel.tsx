import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { CardContext } from '@/lib/discover/cafeFilters';
import type { ListedCafe } from '@/lib/discover/cafeList';
import { layout } from '@/theme/layout';

import { Divider } from '../ui/Divider';
import { SheetBackground } from '../ui/sheet/SheetParts';
import { useBottomSheetLibrary } from '../ui/sheet/useBottomSheetLibrary';
import { CafeRow } from './CafeRow';
import { DraggableSheet } from './DraggableSheet';
import { LIST_DRAGS_SHEET } from './platformSettings';
import { SheetToggle, SheetToggleContext } from './SheetToggle';
import type { DiscoverLayout } from './useDiscoverLayout';

interface CafePanelProps {
  cafes: ListedCafe[];
  context: CardContext;
  header: ReactElement;
  /** Shown instead of the rows while `cafes` is empty. */
  fallback: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey: string;
  /** While true, the sheet library is not requested, so that it cannot delay the first list. */
  isLoading: boolean;
  bottomInset: number;
  screenLayout: DiscoverLayout;
  onOpenCafe: (cafeId: string) => void;
}

/** The café list: beside the map in a wide window, otherwise in a sheet that can be dragged. */
export function CafePanel({
  context,
  screenLayout,
  onOpenCafe,
  ...props
}: CafePanelProps): ReactNode {
  const { isWide, sheetHeights, sheetPosition, setSheetPosition } = screenLayout;
  const library = useBottomSheetLibrary(!isWide && !props.isLoading);

  const listRef = useRef<Pick<FlatList, 'scrollToOffset'>>(null);
  const setList = (list: Pick<FlatList, 'scrollToOffset'> | null): void => {
    listRef.current = list;
  };
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.scrollResetKey]);

  const listProps = {
    data: props.cafes,
    keyExtractor: ({ card }) => card.id,
    renderItem: ({ item }) => <CafeRow {...item} context={context} onOpen={onOpenCafe} />,
    ListHeaderComponent: props.header,
    ListEmptyComponent: props.fallback,
    ItemSeparatorComponent: Divider,
    windowSize: 5,
    showsVerticalScrollIndicator: false,
    contentContainerStyle: { paddingHorizontal: layout.gutter, paddingBottom: props.bottomInset },
  } satisfies FlatListProps<ListedCafe>;

  if (isWide) {
    return (
      <View
        style={[styles.panel, { top: screenLayout.contentTop, width: screenLayout.panelWidth }]}
      >
        <FlatList ref={setList} {...listProps} />
      </View>
    );
  }

  if (!library) {
    return (
      <View style={[styles.panel, { right: 0, height: sheetHeights[sheetPosition] }]}>
        <SheetBackground />
        <SheetToggleContext value={{ position: sheetPosition, moveSheet: setSheetPosition }}>
          <SheetToggle />
        </SheetToggleContext>
        <FlatList ref={setList} {...listProps} />
      </View>
    );
  }

  // The library lays the list out for the full sheet, whatever its position.
  const hiddenHeight = LIST_DRAGS_SHEET ? 0 : sheetHeights.full - sheetHeights[sheetPosition];
  return (
    <DraggableSheet library={library} screenLayout={screenLayout}>
      <library.BottomSheetFlatList
        ref={setList}
        {...listProps}
        style={{ marginBottom: hiddenHeight }}
      />
    </DraggableSheet>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, bottom: 0 },
});
