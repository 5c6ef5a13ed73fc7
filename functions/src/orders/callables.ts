import type { orderRequests } from '@/lib/api/orders';

import type { Callables } from '../core/callable';

export const orderCallables = {} as Callables<keyof typeof orderRequests>;
