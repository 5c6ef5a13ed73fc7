import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CafeHoursScreen(): ReactNode {
  return <Screen title="CafeHours">{null}</Screen>;
}
