import { type ReactNode, use } from 'react';

import { getErrorText } from '@/locales/errorText';
import { useLocale } from '@/locales/useLocale';

import { Banner } from '../ui/Banner';
import { OnlineContext } from '../ui/OnlineContext';
import { CardsSkeleton } from '../ui/Skeleton';

interface AmountCardFallbackProps {
  query: { error: unknown; refetch: () => void };
  height: number;
}

/** Replaces an `AmountCard` whose query has no data. Offline, the screen's banner says why. */
export function AmountCardFallback({ query, height }: AmountCardFallbackProps): ReactNode {
  const { t } = useLocale();
  if (!use(OnlineContext)) return null;
  if (!query.error) return <CardsSkeleton heights={[height]} />;
  const action = { label: t('common.retry'), onPress: query.refetch };
  return <Banner tone="danger" message={getErrorText(query.error, t)} action={action} />;
}
