import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PromotionsScreen(): ReactNode {
  return <Screen title="Promotions">{null}</Screen>;
}
