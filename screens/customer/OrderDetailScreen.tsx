import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function OrderDetailScreen(): ReactNode {
  return <Screen title="OrderDetail">{null}</Screen>;
}
