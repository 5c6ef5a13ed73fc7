import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CreditStatementScreen(): ReactNode {
  return <Screen title="CreditStatement">{null}</Screen>;
}
