import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MenuPreviewScreen(): ReactNode {
  return <Screen title="MenuPreview">{null}</Screen>;
}
