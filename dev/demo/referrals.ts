import type { ServerContext } from '@/functions/src/core/context';

import type { DemoCafe } from './cafes';

export async function loadDemoReferrals(
  _context: ServerContext,
  _cafes: DemoCafe[],
): Promise<void> {}
