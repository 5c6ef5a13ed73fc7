import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { CardsSkeleton } from '../ui/Skeleton';
import { useGoBack } from '../ui/useGoBack';

interface CafeFallbackScreenProps {
  title: string;
  /** `data` is undefined while loading, and null if the café does not exist. */
  query: { data: unknown; error: unknown; refetch: () => unknown };
}

/** Stands in for a screen about one café until that café has loaded. */
export function CafeFallbackScreen({ title, query }: CafeFallbackScreenProps): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<CardsSkeleton heights={[48, 136, 240]} />}>
        {() => (
          <EmptyState
            icon="help"
            title={t('errors.cafe_not_found')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
