import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function OrderStatusScreen(): ReactNode {
  return <Screen title="OrderStatus">{null}</Screen>;
}
