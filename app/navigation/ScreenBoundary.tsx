import { reloadAppAsync } from 'expo';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  Suspense,
} from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/locales/useLocale';

function ScreenError(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        illustration="espresso"
        icon="alert"
        title={t('kit.loadFailed')}
        message={t('errors.unknown')}
        action={{ label: t('common.retry'), onPress: () => void reloadAppAsync() }}
      />
    </Screen>
  );
}

/** Confines a render error, or a chunk that fails to load, to its screen. */
class ScreenErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? <ScreenError /> : this.props.children;
  }
}

export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  const fallback = (
    <Screen header="large">
      <RowsSkeleton />
    </Screen>
  );
  return (
    <ScreenErrorBoundary>
      <Suspense fallback={fallback}>{children}</Suspense>
    </ScreenErrorBoundary>
  );
}
