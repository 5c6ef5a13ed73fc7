import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { CartBar } from '@/components/cart/CartBar';
import { CafePanel } from '@/components/discover/CafePanel';
import { HIDDEN_STYLE } from '@/components/discover/platformSettings';
import { SharedSpotSheet } from '@/components/discover/SharedSpotSheet';
import { useDiscoverLayout } from '@/components/discover/useDiscoverLayout';
import { getNoticeInset, MapView } from '@/components/map/MapView';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { useCartSummary } from '@/hooks/cart/useCartSummary';
import { useDiscover } from '@/hooks/discover/useDiscover';
import { useMapSource } from '@/hooks/discover/useMapSource';
import { useIsOnline } from '@/hooks/useIsOnline';
import { listByDistance } from '@/lib/discover/cafeList';
import { moveFocus } from '@/lib/discover/focus';
import { setFocus } from '@/store/discoverStore';
import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';
import { mapColors } from '@/theme/mapColors';
import type { CafeCard } from '@/types/tile';

import { DiscoverListFallback } from './discover/DiscoverListFallback';
import { DiscoverListHeader } from './discover/DiscoverListHeader';
import { DiscoverSearch } from './discover/DiscoverSearch';

const CART_BAR_HEIGHT = 64;

export function DiscoverScreen(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const bottomInset = useBottomInset();
  const cart = useCartSummary();
  const mapSource = useMapSource();
  const screenLayout = useDiscoverLayout(getNoticeInset(mapSource, isOnline), isOnline);
  const { isWide, panelWidth, mapSize } = screenLayout;
  const discover = useDiscover(mapSize, screenLayout.viewport);
  const { focus, camera, context, list } = discover;

  const searchInputRef = useRef<TextInput>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [sharedSpotCards, setSharedSpotCards] = useState<CafeCard[] | null>(null);
  const isMapCovered = !isWide && (isSearchOpen || screenLayout.sheetPosition === 'full');

  const openCafe = useCallback(
    (cafeId: string) => {
      Keyboard.dismiss();
      setSharedSpotCards(null);
      navigation.navigate('CafeDetail', { cafeId });
    },
    [navigation],
  );

  const openSearch = (): void => {
    setIsSearchOpen(true);
    searchInputRef.current?.focus();
  };

  const handlePinPress = (pinId: string): void => {
    const action = discover.getPinAction(pinId);
    if (action?.type === 'openCafe') openCafe(action.cafeId);
    if (action?.type === 'listCafes') setSharedSpotCards(action.cards);
    if (action?.type === 'zoomIn') setFocus(action.focus);
  };

  return (
    <View style={[styles.screen, !isWide && !isMapCovered && styles.mapBackground]}>
      <DiscoverSearch
        discover={discover}
        inputRef={searchInputRef}
        width={panelWidth}
        isOpen={isSearchOpen}
        onOpenChange={setIsSearchOpen}
        onOpenCafe={openCafe}
      />
      <View
        aria-hidden={isMapCovered}
        style={[isWide && [styles.mapCard, { bottom: bottomInset }], isMapCovered && styles.hidden]}
      >
        <MapView
          source={mapSource}
          size={mapSize}
          topInset={screenLayout.mapTopInset}
          camera={camera}
          pins={discover.pins}
          onCameraChange={(movedCamera) => setFocus(moveFocus(focus, movedCamera))}
          onPinPress={handlePinPress}
        />
      </View>
      <View aria-hidden={isSearchOpen} style={[styles.listLayer, isSearchOpen && styles.hidden]}>
        <CafePanel
          cafes={list.listedCafes}
          context={context}
          header={<DiscoverListHeader discover={discover} onSearch={openSearch} />}
          fallback={
            <View style={styles.fallback}>
              <DiscoverListFallback discover={discover} mapSize={mapSize} />
            </View>
          }
          scrollResetKey={focus?.kind === 'device' ? 'device' : `${camera.lat},${camera.lng}`}
          bottomInset={bottomInset + (cart ? CART_BAR_HEIGHT : 0)}
          screenLayout={screenLayout}
          onOpenCafe={openCafe}
        />
        {cart && (
          <View style={[styles.cartBar, { bottom: bottomInset, width: panelWidth }]}>
            <CartBar
              {...cart}
              cafeName={cart.cafe.name}
              onPress={() => navigation.navigate('Checkout')}
            />
          </View>
        )}
      </View>
      {sharedSpotCards && (
        <SharedSpotSheet
          cafes={listByDistance(sharedSpotCards, camera)}
          context={context}
          onOpenCafe={openCafe}
          onClose={() => setSharedSpotCards(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  mapBackground: { backgroundColor: mapColors.ground },
  mapCard: {
    position: 'absolute',
    right: layout.gutter,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  listLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: HIDDEN_STYLE,
  fallback: { gap: spacing.lg, paddingTop: spacing.md },
  cartBar: { position: 'absolute', left: 0, paddingHorizontal: layout.gutter },
});
