import type { ComponentProps, ReactNode } from 'react';

import { QueryFallback } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { CardsSkeleton } from '../ui/Skeleton';
import { useColumnLayout } from './useColumnLayout';

interface EditorFallbackProps extends Pick<ComponentProps<typeof QueryFallback>, 'query'> {
  title: string;
}

/** What an editor shows until its record has loaded. */
export function EditorFallback({ title, query }: EditorFallbackProps): ReactNode {
  const { maxWidth } = useColumnLayout();
  return (
    <Screen title={title} maxWidth={maxWidth}>
      <QueryFallback query={query} skeleton={<CardsSkeleton heights={[100, 240, 140]} />} />
    </Screen>
  );
}
