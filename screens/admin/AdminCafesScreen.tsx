import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminCafesScreen(): ReactNode {
  return <Screen title="AdminCafes">{null}</Screen>;
}
