import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function NewReferralScreen(): ReactNode {
  return <Screen title="NewReferral">{null}</Screen>;
}
