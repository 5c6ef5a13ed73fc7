import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SetupChecklist } from '@/components/cafe/SetupChecklist';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useCafeSetup } from '@/hooks/cafe/useCafeSetup';
import { useNow } from '@/hooks/useNow';
import { getBerlinDate } from '@/lib/berlinTime';
import { formatDate } from '@/lib/dateFormat';
import { getOpenState } from '@/lib/openingHours';
import { useLocale } from '@/locales/useLocale';
import type { Cafe } from '@/types/cafe';

function ClosedState({ opensAt }: { opensAt: number | null }): ReactNode {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const message =
    opensAt === null
      ? undefined
      : t('board.closedMessage', {
          day: formatDate(opensAt, 'weekdayDayMonth', language),
          opensAt,
        });
  return (
    <EmptyState
      illustration="espresso"
      icon="moon"
      title={t('board.closedTitle')}
      message={message}
      action={{ label: t('board.checkHours'), onPress: () => navigation.navigate('CafeHours') }}
    />
  );
}

/** A board without tickets: the first-run checklist until the café is set up. */
export function EmptyBoard({ cafe }: { cafe: Cafe | null }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const query = useCafeSetup();
  const setup = query.data;

  if (!setup) return <QueryFallback query={query} skeleton={<CardsSkeleton heights={[220]} />} />;
  if (!cafe || !setup.isComplete) return <SetupChecklist setup={setup} />;

  const openState = getOpenState(cafe, now);
  const opensAt = openState.isOpen ? now : openState.opensAt;
  if (opensAt === null || getBerlinDate(opensAt) > getBerlinDate(now)) {
    return <ClosedState opensAt={opensAt} />;
  }
  return (
    <EmptyState
      icon="notifications"
      title={t('board.emptyTitle')}
      message={t(cafe.acceptingOrders ? 'board.emptyMessage' : 'stopOrders.message')}
      action={{
        label: t('board.checkMenu'),
        onPress: () => navigation.navigate('OperatorTabs', { screen: 'MenuEditor' }),
      }}
    />
  );
}
