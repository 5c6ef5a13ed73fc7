import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '@/theme/layout';

interface HorizontalListProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A scrolling row of chips or tiles that extends through the page's gutters. */
export function HorizontalList({ children, ref }: HorizontalListProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
  content: { gap: spacing.sm, paddingHorizontal: layout.gutter },
});
