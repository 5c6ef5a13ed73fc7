import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MenuEditorScreen(): ReactNode {
  return <Screen title="MenuEditor">{null}</Screen>;
}
