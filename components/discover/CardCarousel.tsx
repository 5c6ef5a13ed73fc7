import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/layout';

import { HorizontalList } from '../ui/HorizontalList';

/** Shows `cards` in one scrolling row, with the edge of the next card visible. Each needs a key. */
export function CardCarousel({ cards }: { cards: readonly ReactElement[] }): ReactNode {
  const [rowWidth, setRowWidth] = useState<number>();
  const cardWidth = rowWidth && rowWidth - (cards.length > 1 ? spacing.lg : 0);

  if (cards.length === 0) return null;
  return (
    <View onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      <HorizontalList>
        {cards.map((card) => (
          <View key={card.key} style={{ width: cardWidth }}>
            {card}
          </View>
        ))}
      </HorizontalList>
    </View>
  );
}
