import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_PLACE_QUERY_LENGTH } from '@/lib/api/places';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { fonts } from '@/theme/typography';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { getSearchOpenProps } from './platformSettings';

export const SEARCH_FIELD_HEIGHT = 48;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  text: string;
  onChangeText: (text: string) => void;
  onOpen: () => void;
  onClose: () => void;
  onSubmit: () => void;
}

export function SearchField({
  ref,
  text,
  onChangeText,
  onOpen,
  onClose,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row grow style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" color="muted" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('placeSearch.placeholder')}
        placeholder={t('placeSearch.placeholder')}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        value={text}
        onChangeText={(nextText) => {
          onOpen();
          onChangeText(nextText);
        }}
        {...getSearchOpenProps(() => setIsFocused(true), onOpen)}
        onBlur={() => setIsFocused(false)}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
        onSubmitEditing={() => {
          onOpen();
          onSubmit();
        }}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          plain
          icon="close-circle"
          color="muted"
          label={t('placeSearch.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    height: SEARCH_FIELD_HEIGHT,
    paddingLeft: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.floating,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.raised },
  // The capsule's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
