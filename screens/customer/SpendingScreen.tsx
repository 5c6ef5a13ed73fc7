import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SpendingScreen(): ReactNode {
  return <Screen title="Spending">{null}</Screen>;
}
