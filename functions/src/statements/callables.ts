import type { statementRequests } from '@/lib/api/statements';

import type { Callables } from '../core/callable';

export const statementCallables: Callables<keyof typeof statementRequests> = {};
