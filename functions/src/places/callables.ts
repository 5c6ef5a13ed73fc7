import type { placeRequests } from '@/lib/api/places';

import type { Callables } from '../core/callable';

export const placeCallables: Callables<keyof typeof placeRequests> = {};
