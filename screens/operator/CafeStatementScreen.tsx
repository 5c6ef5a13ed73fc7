import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CafeStatementScreen(): ReactNode {
  return <Screen title="CafeStatement">{null}</Screen>;
}
