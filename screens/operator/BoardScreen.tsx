import type { ReactNode } from 'react';

import { BoardSkeleton } from '@/components/board/BoardSkeleton';
import { ConnectionAlert } from '@/components/board/ConnectionAlert';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOwnCafe } from '@/hooks/useOwnCafe';
import { useLocale } from '@/locales/useLocale';

import { CafeBoard } from './board/CafeBoard';
import { EmptyBoard } from './board/EmptyBoard';

export function BoardScreen(): ReactNode {
  const { t } = useLocale();
  const cafe = useOwnCafe();
  const isOnline = useIsOnline();

  if (cafe.data) return <CafeBoard cafe={cafe.data} />;
  if (cafe.data === null) {
    return (
      <Screen header="large" title={t('tabs.Board')}>
        <EmptyBoard cafe={null} />
      </Screen>
    );
  }
  return (
    <Screen header="large" title={t('common.today')} maxWidth="100%" offlineBanner={false}>
      {!isOnline && <ConnectionAlert />}
      <QueryFallback query={cafe} skeleton={<BoardSkeleton />} />
    </Screen>
  );
}
