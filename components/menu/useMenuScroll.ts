import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Category, MenuItem } from '@/types/menu';

import { isMotionReduced } from '../ui/motion';

/** A category stands for its heading. */
export type MenuRow = Category | MenuItem;

/** A heading this close below the pinned bar already counts as reached. */
const HEADING_TOLERANCE = 24;

interface MenuScroll {
  /** True once the hero has scrolled under the top bar. */
  isPastHero: boolean;
  /** True once the list's header, which ends with the chips, has scrolled under the top bar. */
  isPastHeader: boolean;
  currentCategory: Category | undefined;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToCategory: (category: Category) => Promise<void>;
}

interface MenuScrollOptions {
  listRef: RefObject<FlashListRef<MenuRow> | null>;
  rows: readonly MenuRow[];
  categories: readonly Category[];
  /** The height of the top bar with its chips, which covers the list. */
  pinnedHeight: number;
}

const HERO_SCROLL_DISTANCE = 72;

/** Links the menu's scroll position and the selected category in both directions. */
export function useMenuScroll({
  listRef,
  rows,
  categories,
  pinnedHeight,
}: MenuScrollOptions): MenuScroll {
  const isJumpingRef = useRef(false);
  const [isPastHero, setIsPastHero] = useState(false);
  const [isPastHeader, setIsPastHeader] = useState(false);
  const [reachedCategory, setReachedCategory] = useState<Category>();

  const handleScroll: MenuScroll['handleScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const list = listRef.current;
    if (!list) return;
    const rowsOffset = contentOffset.y + pinnedHeight - list.getFirstItemOffset();
    setIsPastHero(contentOffset.y > HERO_SCROLL_DISTANCE);
    setIsPastHeader(rowsOffset >= 0);
    if (isJumpingRef.current) return;
    const reachedCategories = categories.filter((category) => {
      const heading = list.getLayout(rows.indexOf(category));
      return heading !== undefined && heading.y <= rowsOffset + HEADING_TOLERANCE;
    });
    setReachedCategory(reachedCategories.at(-1));
  };

  const scrollToCategory = async (category: Category): Promise<void> => {
    setReachedCategory(category);
    isJumpingRef.current = true;
    await listRef.current?.scrollToIndex({
      index: rows.indexOf(category),
      viewOffset: -pinnedHeight,
      animated: !isMotionReduced(),
    });
    isJumpingRef.current = false;
  };

  const currentCategory = reachedCategory ?? categories[0];
  return { isPastHero, isPastHeader, currentCategory, handleScroll, scrollToCategory };
}
