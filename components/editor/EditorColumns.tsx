import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../ui/Stack';
import { useIsWide } from '../ui/useIsWide';

/** Places its two children side by side on a tablet, and one below the other on a phone. */
export function EditorColumns({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column gap="xxl" style={isWide && styles.sideBySide}>
      {children.map((column, index) => (
        <Column key={index} gap="xxl" grow={isWide}>
          {column}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
