import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CafeReviewsScreen(): ReactNode {
  return <Screen title="CafeReviews">{null}</Screen>;
}
