import type { ServerContext } from '@/functions/src/core/context';

import type { DemoCafe } from './cafes';

export async function loadDemoBoard(_context: ServerContext, _cafes: DemoCafe[]): Promise<void> {}
