import { type ReactNode, use } from 'react';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { EmptyState } from './EmptyState';
import { OnlineContext } from './OnlineContext';
import { RowsSkeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** What a query without data shows: offline, an error with a retry, or its skeleton. */
export function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
}: QueryFallbackProps): ReactNode {
  const { t } = useLocale();
  const isOnline = use(OnlineContext);

  if (!isOnline) {
    return (
      <EmptyState
        illustration="icedCoffee"
        icon="cloud-offline"
        title={t('kit.noConnection')}
        message={t('kit.loadsWhenOnline')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      illustration="espresso"
      icon="alert"
      title={t('kit.loadFailed')}
      message={getErrorText(query.error, t)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  /** The result of `useLiveQuery`, `usePagedQuery` or `useQuery`. */
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
