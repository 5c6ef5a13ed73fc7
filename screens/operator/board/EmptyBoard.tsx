import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SetupChecklist } from '@/components/cafe/SetupChecklist';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryView';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { useCafeSetup } from '@/hooks/cafe/useCafeSetup';
import { useLocale } from '@/locales/useLocale';

/** A board without tickets: the first-run checklist until the café is set up. */
export function EmptyBoard(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useCafeSetup();
  const setup = query.data;

  if (!setup) return <QueryFallback query={query} skeleton={<CardsSkeleton heights={[220]} />} />;
  if (!setup.isComplete) return <SetupChecklist setup={setup} />;
  return (
    <EmptyState
      icon="notifications"
      title={t('board.emptyTitle')}
      message={t('board.emptyMessage')}
      action={{
        label: t('board.checkMenu'),
        onPress: () => navigation.navigate('OperatorTabs', { screen: 'MenuEditor' }),
      }}
    />
  );
}
