import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PayoutScreen(): ReactNode {
  return <Screen title="Payout">{null}</Screen>;
}
