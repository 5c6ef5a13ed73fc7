import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminPayoutsScreen(): ReactNode {
  return <Screen title="AdminPayouts">{null}</Screen>;
}
