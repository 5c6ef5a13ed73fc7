import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, use, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBerlinDate } from '@/lib/berlinTime';
import { groupMenuByCategory, isItemOrderable } from '@/lib/menu';
import { countItems } from '@/lib/ordering/cartLines';
import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { layout, spacing } from '@/theme/layout';
import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';
import type { OrderLine } from '@/types/order';
import type { Offer } from '@/types/promotion';

import { OfflineBanner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Gradient } from '../ui/Gradient';
import { OnlineContext } from '../ui/OnlineContext';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useBottomInset } from '../ui/useBottomInset';
import { AvailabilityBanner } from './AvailabilityBanner';
import { CafeHero } from './CafeHero';
import { CafeInfoCard } from './CafeInfoCard';
import { CategoryChips } from './CategoryChips';
import { MenuItemRow } from './MenuItemRow';
import { OfferList } from './OfferList';
import { type MenuRow, useMenuScroll } from './useMenuScroll';

const TOP_BAR_HEIGHT = 64;
const CHIPS_HEIGHT = 52;
const BOTTOM_BAR_HEIGHT = 80;

interface CafePageProps {
  cafe: Cafe;
  menu: readonly MenuItem[];
  now: number;
  onPressItem: (item: MenuItem) => void;
  appOffers?: readonly Offer[];
  /** This café's lines in the cart. Their items get a stepper. */
  cartLines?: readonly OrderLine[];
  onChangeQuantity?: (line: OrderLine, quantity: number) => void;
  onPressRating?: () => void;
  /** Controls at the right of the top bar. */
  actions?: ReactNode;
  /** Scrolls below the menu. */
  footer?: ReactNode;
  /** Floats above the bottom edge. */
  bottomBar?: ReactNode;
}

function getRowKey(row: MenuRow): string {
  return typeof row === 'string' ? `category/${row}` : row.id;
}

function getRowType(row: MenuRow): string {
  return typeof row === 'string' ? 'heading' : 'item';
}

/** A whole screen: the café's hero, facts and virtualized menu under a floating top bar. */
export function CafePage({
  cafe,
  menu,
  now,
  onPressItem,
  appOffers = [],
  cartLines = [],
  onChangeQuantity,
  onPressRating,
  actions,
  footer,
  bottomBar,
}: CafePageProps): ReactNode {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = use(OnlineContext);
  const today = getBerlinDate(now);

  const sections = useMemo(() => groupMenuByCategory(menu), [menu]);
  const rows = useMemo(
    () => sections.flatMap(({ category, items }): MenuRow[] => [category, ...items]),
    [sections],
  );
  const categories = sections.map(({ category }) => category);
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const pinnedHeight = top + TOP_BAR_HEIGHT + CHIPS_HEIGHT;
  const scroll = useMenuScroll({ listRef, rows, categories, pinnedHeight });

  const chips = categories.length > 0 && (
    <CategoryChips
      categories={categories}
      selected={scroll.currentCategory}
      onSelect={scroll.scrollToCategory}
    />
  );

  const renderRow = ({ item: row }: { item: MenuRow }): ReactElement => {
    if (typeof row === 'string') {
      return (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          color="muted"
          style={row === categories[0] ? styles.firstHeading : styles.heading}
        >
          {t(`categories.${row}`)}
        </Text>
      );
    }
    const itemLines = cartLines.filter((line) => line.itemId === row.id);
    return (
      <MenuItemRow
        item={row}
        isOrderable={isItemOrderable(row, today)}
        cartQuantity={countItems(itemLines)}
        latestLine={itemLines.at(-1)}
        onPress={onPressItem}
        onChangeQuantity={onChangeQuantity}
      />
    );
  };

  return (
    <View style={styles.page}>
      <View style={[styles.topBar, { paddingTop: top }, scroll.isPastHero && styles.opaqueBar]}>
        <ScreenHeader title={scroll.isPastHero ? cafe.name : undefined} actions={actions} />
        {scroll.isPastHeader && chips && <View style={styles.chips}>{chips}</View>}
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        onScroll={scroll.handleScroll}
        scrollEventThrottle={16}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottomInset + BOTTOM_BAR_HEIGHT }}
        ListHeaderComponent={
          <>
            <CafeHero sections={sections} />
            <Column gap="sm" style={styles.facts}>
              <CafeInfoCard cafe={cafe} now={now} onPressRating={onPressRating} />
              {!isOnline && <OfflineBanner detail={t('cafeDetail.savedMenu')} />}
              <AvailabilityBanner cafe={cafe} now={now} />
              <OfferList offers={[...cafe.offers, ...appOffers]} now={now} />
            </Column>
            {chips && <View style={styles.chips}>{!scroll.isPastHeader && chips}</View>}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="croissant"
            title={t('cafeDetail.emptyMenuTitle')}
            message={t('cafeDetail.emptyMenuMessage')}
          />
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      />
      {!!bottomBar && (
        <View style={styles.bottomArea}>
          <View style={styles.bottomBar}>
            <Gradient colors={[colors.pageTransparent, colors.page]} direction="vertical" />
            {bottomBar}
          </View>
          <View style={[styles.bottomInset, { height: bottomInset }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: layout.columnWidth, alignSelf: 'center' },
  topBar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueBar: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  facts: { paddingHorizontal: layout.gutter, paddingBottom: spacing.md },
  chips: { height: CHIPS_HEIGHT, paddingHorizontal: layout.gutter },
  firstHeading: { paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
  heading: { paddingHorizontal: layout.gutter, paddingTop: spacing.xxl },
  footer: { paddingHorizontal: layout.gutter, paddingTop: spacing.xxl },
  bottomArea: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bottomInset: { backgroundColor: colors.page },
  bottomBar: {
    zIndex: 1,
    paddingTop: spacing.lg,
    paddingHorizontal: layout.gutter,
    pointerEvents: 'box-none',
  },
});
