import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_PLACE_QUERY_LENGTH } from '@/lib/api/places';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { fonts } from '@/theme/typography';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

export const SEARCH_FIELD_HEIGHT = 48;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  text: string;
  isActive: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
}

export function SearchField({
  ref,
  text,
  isActive,
  onChangeText,
  onFocus,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row grow style={[styles.field, isActive && styles.active]}>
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
        onChangeText={onChangeText}
        onFocus={onFocus}
        onSubmitEditing={onSubmit}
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
  active: { borderColor: colors.accent, backgroundColor: colors.raised },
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
