import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminPromotionsScreen(): ReactNode {
  return <Screen title="AdminPromotions">{null}</Screen>;
}
