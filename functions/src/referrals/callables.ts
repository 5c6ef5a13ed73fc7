import type { referralRequests } from '@/lib/api/referrals';

import type { Callables } from '../core/callable';

export const referralCallables: Callables<keyof typeof referralRequests> = {};
