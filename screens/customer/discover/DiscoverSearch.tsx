import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/discover/SearchField';
import { RecentSearches, SearchResults } from '@/components/discover/SearchResults';
import { OfflineBanner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useBottomInset } from '@/components/ui/useBottomInset';
import type { Discover } from '@/hooks/discover/useDiscover';
import { useDiscoverSearch } from '@/hooks/discover/useDiscoverSearch';
import { useHardwareBack } from '@/hooks/discover/useHardwareBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLocale } from '@/locales/useLocale';
import { clearRecentPlaces, useDiscoverStore } from '@/store/discoverStore';
import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';

import { LocateButton } from './LocateButton';

interface DiscoverSearchProps {
  discover: Discover;
  inputRef: RefObject<TextInput | null>;
  width: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onOpenCafe: (cafeId: string) => void;
}

/** The search field above the map. While it is open, its results cover the list. */
export function DiscoverSearch({
  discover,
  inputRef,
  width,
  isOpen,
  onOpenChange,
  onOpenCafe,
}: DiscoverSearchProps): ReactNode {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const recentPlaces = useDiscoverStore((state) => state.recentPlaces);

  const dismissSearch = (): void => {
    inputRef.current?.blur();
    onOpenChange(false);
  };
  const search = useDiscoverSearch(discover.list.nearbyCafes, dismissSearch);
  useHardwareBack(isOpen, search.closeSearch);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isOpen}
      style={[styles.panel, { width }, isOpen && styles.openPanel]}
    >
      <Column gap="sm" style={[styles.bar, { marginTop: top }]}>
        <Row>
          {isOpen && (
            <IconButton
              icon="chevron-back"
              label={t('placeSearch.close')}
              onPress={search.closeSearch}
            />
          )}
          <SearchField
            ref={inputRef}
            text={search.text}
            onChangeText={search.changeText}
            onOpen={() => onOpenChange(true)}
            onClose={search.closeSearch}
            onSubmit={search.submitText}
          />
          {!isOpen && <LocateButton discover={discover} />}
        </Row>
        {!isOnline && (
          <View style={styles.bannerBackground}>
            <OfflineBanner />
          </View>
        )}
      </Column>
      {isOpen && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.results, { paddingBottom: bottomInset }]}
        >
          {search.hasQuery ? (
            <SearchResults
              {...search}
              context={discover.context}
              onRetry={search.refetch}
              onSelectPlace={search.selectPlace}
              onOpenCafe={onOpenCafe}
            />
          ) : (
            <RecentSearches
              places={recentPlaces}
              onSelectPlace={search.selectPlace}
              onClear={clearRecentPlaces}
            />
          )}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  openPanel: { bottom: 0, backgroundColor: colors.page, pointerEvents: 'auto' },
  bar: { paddingHorizontal: layout.gutter, paddingVertical: spacing.md, pointerEvents: 'box-none' },
  bannerBackground: { borderRadius: radii.tile, backgroundColor: colors.page },
  results: { gap: spacing.lg, paddingHorizontal: layout.gutter },
});
