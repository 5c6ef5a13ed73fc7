import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/theme/layout';

import { TextField, type TextFieldProps } from '../ui/form/TextField';

const MAX_SEARCH_LENGTH = 100;

/** Pinned above a `List`, so that it keeps the focus while the results change. */
export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <TextField
        {...props}
        hideLabel
        icon="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: layout.gutter, paddingBottom: spacing.md },
});
