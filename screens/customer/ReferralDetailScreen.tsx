import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ReferralDetailScreen(): ReactNode {
  return <Screen title="ReferralDetail">{null}</Screen>;
}
