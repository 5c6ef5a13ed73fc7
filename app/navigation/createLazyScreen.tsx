import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';

import { ScreenError } from './ScreenBoundary';

type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<void> };

/** Like `React.lazy`, but without Suspense, which keeps a fallback on screen for 300 ms. */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let ImportedScreen: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    ImportedScreen ??= await importScreen();
  }

  function ScreenLoader(props: Props): ReactNode {
    const [LoadedScreen, setLoadedScreen] = useState(() => ImportedScreen);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
      if (hasFailed) return;
      preload().then(
        () => setLoadedScreen(() => ImportedScreen),
        () => setHasFailed(true),
      );
    }, [hasFailed]);

    if (LoadedScreen) return <LoadedScreen {...props} />;
    return hasFailed ? (
      <ScreenError onRetry={() => setHasFailed(false)} />
    ) : (
      <Screen header="large">
        <RowsSkeleton />
      </Screen>
    );
  }

  return Object.assign(ScreenLoader, { preload });
}
