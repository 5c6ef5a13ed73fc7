import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CafeDetailScreen(): ReactNode {
  return <Screen title="CafeDetail">{null}</Screen>;
}
