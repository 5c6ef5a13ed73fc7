import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CartBar } from '@/components/cart/CartBar';
import { CafePage } from '@/components/menu/CafePage';
import { FindCafeState } from '@/components/menu/FindCafeState';
import { ItemSheet } from '@/components/menu/ItemSheet';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBottomSheetLibrary } from '@/components/ui/sheet/useBottomSheetLibrary';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { showErrorToast } from '@/components/ui/Toast';
import { useCartSummary } from '@/hooks/cart/useCartSummary';
import { useItemSheet } from '@/hooks/cart/useItemSheet';
import { useQuotePrefetch } from '@/hooks/checkout/useQuotePrefetch';
import { useAppOffers } from '@/hooks/discover/useAppOffers';
import { useFavourite } from '@/hooks/discover/useFavourite';
import { useCafeMenu } from '@/hooks/menu/useCafeMenu';
import { useLatestReviews } from '@/hooks/reviews/useLatestReviews';
import { useNow } from '@/hooks/useNow';
import { isCafeListed } from '@/lib/cafeStatus';
import type { CafeMenu } from '@/lib/ordering/savedMenus';
import { useLocale } from '@/locales/useLocale';
import { setCartLineQuantity, useCartStore } from '@/store/cartStore';
import type { ScreenProps } from '@/types/routes';

const SKELETON_HEIGHTS = [230, 40, 76, 76, 76];

function LoadedCafe({ cafe, menu }: CafeMenu): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const appOffers = useAppOffers();
  const reviews = useLatestReviews(cafe);
  const { isFavourite, toggleFavourite } = useFavourite(cafe.id, showErrorToast);
  const cart = useCartSummary();
  const cartLines = useCartStore(({ lines }) => lines);
  const { openSheet, sheet } = useItemSheet(cafe, menu);
  useQuotePrefetch(cafe.id);
  // Loading the library now lets the first item open without a delay.
  useBottomSheetLibrary();

  const isCartCafe = cart?.cafe.id === cafe.id;
  const showReviews = (): void => navigation.navigate('CafeReviews', { cafeId: cafe.id });

  return (
    <>
      <CafePage
        cafe={cafe}
        menu={menu}
        now={now}
        appOffers={appOffers}
        cartLines={isCartCafe ? cartLines : undefined}
        onPressItem={openSheet}
        onChangeQuantity={setCartLineQuantity}
        onPressRating={showReviews}
        actions={
          <IconButton
            icon={isFavourite ? 'heart' : 'heart-outline'}
            color={isFavourite ? 'accent' : 'text'}
            label={t(isFavourite ? 'cafeDetail.removeFavourite' : 'cafeDetail.addFavourite')}
            haptic="tick"
            onPress={toggleFavourite}
          />
        }
        footer={<ReviewsSection cafe={cafe} reviews={reviews} onShowAll={showReviews} />}
        bottomBar={
          cart && (
            <CartBar
              itemCount={cart.itemCount}
              subtotalCents={cart.subtotalCents}
              cafeName={isCartCafe ? undefined : cart.cafe.name}
              onPress={() => navigation.navigate('Checkout', undefined, { pop: true })}
            />
          )
        }
      />
      {sheet && <ItemSheet {...sheet} now={now} />}
    </>
  );
}

export function CafeDetailScreen({ route }: ScreenProps<'CafeDetail'>): ReactNode {
  const { t } = useLocale();
  const query = useCafeMenu(route.params.cafeId);

  if (query.data && isCafeListed(query.data.cafe)) {
    return <LoadedCafe key={query.data.cafe.id} {...query.data} />;
  }
  return (
    <Screen>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />} />
      ) : (
        <FindCafeState
          icon="search"
          title={t('cafeDetail.notFoundTitle')}
          message={t('errors.cafe_not_found')}
        />
      )}
    </Screen>
  );
}
