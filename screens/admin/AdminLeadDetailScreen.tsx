import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AdminLeadDetailScreen(): ReactNode {
  return <Screen title="AdminLeadDetail">{null}</Screen>;
}
