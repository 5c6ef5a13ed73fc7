import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';
import { layout, spacing } from '@/theme/layout';

import { Banner } from './Banner';
import { QueryFallback } from './QueryView';
import { RowsSkeleton } from './Skeleton';
import { useBottomInset } from './useBottomInset';

interface ListQuery<Item> {
  data: readonly Item[] | undefined;
  error: unknown;
  refetch: () => unknown;
  isLoadingMore?: boolean;
  loadMore?: () => void;
}

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** The result of `useLiveQuery`, `usePagedQuery` or `useQuery`. */
  query: ListQuery<Item>;
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

function ItemGap(): ReactNode {
  return <View style={styles.itemGap} />;
}

function ListFooter<Item>({ query }: { query: ListQuery<Item> }): ReactNode {
  const { t } = useLocale();
  if (query.isLoadingMore) return <RowsSkeleton rowCount={1} />;
  if (!query.error || query.data === undefined) return null;
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <Banner tone="danger" message={getErrorText(query.error, t)} action={action} />;
}

/** A virtualized list for `<Screen scroll={false}>`, with all query states and paging. */
export function List<Item>({
  query,
  header,
  empty,
  skeleton,
  ...props
}: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      data={query.data ?? []}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<ListFooter query={query} />}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={ItemGap}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // The default would keep a row that is added at the top scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  itemGap: { height: spacing.md },
});
