import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

interface GridCellProps {
  /** The cell's index in its section. */
  index: number;
  columnCount: 1 | 2;
  children: ReactNode;
}

/** Adds the gap between the two columns of a list, for which FlashList has no setting. */
export function GridCell({ index, columnCount, children }: GridCellProps): ReactNode {
  const columnStyle = index % 2 === 0 ? styles.leftColumn : styles.rightColumn;
  return <View style={columnCount === 2 && columnStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  leftColumn: { paddingRight: spacing.sm },
  rightColumn: { paddingLeft: spacing.sm },
});
