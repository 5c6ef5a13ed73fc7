import type { reviewRequests } from '@/lib/api/reviews';

import type { Callables } from '../core/callable';

export const reviewCallables: Callables<keyof typeof reviewRequests> = {};
