import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/locales/useLocale';

export function ScreenError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        illustration="espresso"
        icon="alert"
        title={t('kit.loadFailed')}
        message={t('errors.unknown')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Confines a render error to its screen. */
class ScreenErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <ScreenError onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

export function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
