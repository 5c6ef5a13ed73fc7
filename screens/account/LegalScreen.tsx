import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function LegalScreen(): ReactNode {
  return <Screen title="Legal">{null}</Screen>;
}
