import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import type { Category } from '@/types/menu';

import { Chip } from '../ui/Chip';
import { HorizontalList } from '../ui/HorizontalList';
import { isMotionReduced } from '../ui/motion';

/** Leaves part of the previous chip visible beside the selected one. */
const SCROLL_MARGIN = 96;

interface CategoryChipsProps {
  categories: readonly Category[];
  selected: Category | undefined;
  onSelect: (category: Category) => void;
}

/** Keeps the selected chip scrolled into view. */
export function CategoryChips({ categories, selected, onSelect }: CategoryChipsProps): ReactNode {
  const { t } = useLocale();
  const listRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<Category, number>>>({});
  const selectedOffset = (selected && chipOffsets[selected]) ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedOffset - SCROLL_MARGIN);
    listRef.current?.scrollTo({ x, animated: !isMotionReduced() });
  }, [selectedOffset]);

  return (
    <HorizontalList ref={listRef}>
      {categories.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
          }
        >
          <Chip
            label={t(`categories.${category}`)}
            selected={category === selected}
            selectedColor="paper"
            onPress={() => onSelect(category)}
          />
        </View>
      ))}
    </HorizontalList>
  );
}
