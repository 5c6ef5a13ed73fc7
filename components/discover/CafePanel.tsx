import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { CardContext } from '@/lib/discover/cafeFilters';
import type { ListedCafe } from '@/lib/discover/cafeList';
import { layout } from '@/theme/layout';

import { Divider } from '../ui/Divider';
import { CafeRow } from './CafeRow';
import { CafeSheet } from './CafeSheet';
import type { ScrollableList } from './cafeSheetProps';
import type { DiscoverLayout } from './useDiscoverLayout';

interface CafePanelProps {
  cafes: ListedCafe[];
  context: CardContext;
  header: ReactElement;
  /** Shown instead of the rows while `cafes` is empty. */
  fallback: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey: string;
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
  const listRef = useRef<ScrollableList>(null);
  const setList = (list: ScrollableList | null): void => {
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
    // No more rows fit into the half-open sheet of the first frame.
    initialNumToRender: 4,
    windowSize: 5,
    showsVerticalScrollIndicator: false,
    contentContainerStyle: { paddingHorizontal: layout.gutter, paddingBottom: props.bottomInset },
  } satisfies FlatListProps<ListedCafe>;

  if (screenLayout.isWide) {
    return (
      <View
        style={[styles.panel, { top: screenLayout.contentTop, width: screenLayout.panelWidth }]}
      >
        <FlatList ref={setList} {...listProps} />
      </View>
    );
  }

  return <CafeSheet screenLayout={screenLayout} listProps={listProps} listRef={setList} />;
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, bottom: 0 },
});
