import type { cafeRequests } from '@/lib/api/cafes';

import type { Callables } from '../core/callable';

export const cafeCallables: Callables<keyof typeof cafeRequests> = {};
