import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PromotionEditorScreen(): ReactNode {
  return <Screen title="PromotionEditor">{null}</Screen>;
}
