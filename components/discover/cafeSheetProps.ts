import type { FlatList, FlatListProps } from 'react-native';

import type { ListedCafe } from '@/lib/discover/cafeList';

import type { DiscoverLayout } from './useDiscoverLayout';

export type ScrollableList = Pick<FlatList, 'scrollToOffset'>;

export interface CafeSheetProps {
  screenLayout: DiscoverLayout;
  listProps: Omit<FlatListProps<ListedCafe>, 'decelerationRate'>;
  listRef: (list: ScrollableList | null) => void;
}
