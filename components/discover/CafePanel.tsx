import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { CardContext } from '@/lib/discover/cafeFilters';
import type { ListedCafe } from '@/lib/discover/cafeList';
import { useLocale } from '@/locales/useLocale';
import { layout } from '@/theme/layout';

import { Divider } from '../ui/Divider';
import { SheetBackground, SheetHandle } from '../ui/sheet/SheetParts';
import { useBottomSheetLibrary } from '../ui/sheet/useBottomSheetLibrary';
import { Touchable } from '../ui/Touchable';
import { CafeRow } from './CafeRow';
import { LIST_DRAGS_SHEET } from './sheetGestures';
import { type DiscoverLayout, SHEET_POSITIONS } from './useDiscoverLayout';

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

// The library takes its handle as a component type, and would remount an inline one on each render.
const HandleContext = createContext<ReactNode>(null);

function ContextHandle(): ReactNode {
  return use(HandleContext);
}

/** The café list: beside the map in a wide window, otherwise in a sheet that can be dragged. */
export function CafePanel({
  context,
  screenLayout,
  onOpenCafe,
  ...props
}: CafePanelProps): ReactNode {
  const { t } = useLocale();
  const { isWide, sheetHeights, sheetPosition, setSheetPosition } = screenLayout;
  const library = useBottomSheetLibrary(!isWide && !props.isLoading);
  const snapPoints = useMemo(
    () => SHEET_POSITIONS.map((name) => sheetHeights[name]),
    [sheetHeights],
  );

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

  const isFull = sheetPosition === 'full';
  const handle = (
    <Touchable
      label={t(isFull ? 'discover.collapseList' : 'discover.expandList')}
      hitSlop={10}
      onPress={() => setSheetPosition(sheetPosition === 'half' ? 'full' : 'half')}
    >
      <SheetHandle />
    </Touchable>
  );

  if (!library) {
    return (
      <View style={[styles.panel, { right: 0, height: sheetHeights[sheetPosition] }]}>
        <SheetBackground />
        {handle}
        <FlatList ref={setList} {...listProps} />
      </View>
    );
  }

  // The library lays the list out for the full sheet, whatever its position.
  const hiddenHeight = LIST_DRAGS_SHEET ? 0 : sheetHeights.full - sheetHeights[sheetPosition];
  return (
    <HandleContext value={handle}>
      <library.GestureHandlerRootView style={styles.sheetRoot}>
        <library.BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          index={SHEET_POSITIONS.indexOf(sheetPosition)}
          snapPoints={snapPoints}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableContentPanningGesture={LIST_DRAGS_SHEET}
          backgroundComponent={SheetBackground}
          handleComponent={ContextHandle}
          onChange={(index) => setSheetPosition(SHEET_POSITIONS[index] ?? 'half')}
        >
          <library.BottomSheetFlatList
            ref={setList}
            {...listProps}
            style={{ marginBottom: hiddenHeight }}
          />
        </library.BottomSheet>
      </library.GestureHandlerRootView>
    </HandleContext>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, bottom: 0 },
  sheetRoot: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
