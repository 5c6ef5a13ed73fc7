import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function RecommendScreen(): ReactNode {
  return <Screen title="Recommend">{null}</Screen>;
}
