import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MenuItemEditorScreen(): ReactNode {
  return <Screen title="MenuItemEditor">{null}</Screen>;
}
