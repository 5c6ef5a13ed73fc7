import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminCafeDetailScreen(): ReactNode {
  return <Screen title="AdminCafeDetail">{null}</Screen>;
}
