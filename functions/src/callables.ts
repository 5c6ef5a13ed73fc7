import type { CallableName } from '@/lib/api/callables';

import { accountCallables } from './accounts/callables';
import { cafeCallables } from './cafes/callables';
import type { Callables } from './core/callable';
import { orderCallables } from './orders/callables';
import { placeCallables } from './places/callables';
import { promotionCallables } from './promotions/callables';
import { referralCallables } from './referrals/callables';
import { reviewCallables } from './reviews/callables';
import { statementCallables } from './statements/callables';

export const callables: Callables<CallableName> = {
  ...accountCallables,
  ...cafeCallables,
  ...orderCallables,
  ...placeCallables,
  ...promotionCallables,
  ...referralCallables,
  ...reviewCallables,
  ...statementCallables,
};
