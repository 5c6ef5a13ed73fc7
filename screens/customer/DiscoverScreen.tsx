import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function DiscoverScreen(): ReactNode {
  return <Screen title="Discover">{null}</Screen>;
}
