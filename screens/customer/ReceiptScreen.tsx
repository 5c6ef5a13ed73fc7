import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ReceiptScreen(): ReactNode {
  return <Screen title="Receipt">{null}</Screen>;
}
