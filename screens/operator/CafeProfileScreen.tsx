import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CafeProfileScreen(): ReactNode {
  return <Screen title="CafeProfile">{null}</Screen>;
}
