import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminRefundsScreen(): ReactNode {
  return <Screen title="AdminRefunds">{null}</Screen>;
}
