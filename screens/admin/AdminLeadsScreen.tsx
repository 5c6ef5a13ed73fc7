import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminLeadsScreen(): ReactNode {
  return <Screen title="AdminLeads">{null}</Screen>;
}
