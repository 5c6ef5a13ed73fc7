import { referralRequests } from '@/lib/api/referrals';

import { requireAdmin, requireCustomer } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { findLeadMatches } from './findLeadMatches';
import { cancelPayout } from './payouts/cancelPayout';
import { decidePayout } from './payouts/decidePayout';
import { requestPayout } from './payouts/requestPayout';
import { setReferralReward } from './rewardSetting';
import { setLeadStatus } from './setLeadStatus';
import { submitReferral } from './submitReferral';

export const referralCallables: Callables<keyof typeof referralRequests> = {
  submitReferral: defineCallable({
    schema: referralRequests.submitReferral,
    authorize: requireCustomer,
    handle: submitReferral,
  }),
  requestPayout: defineCallable({
    schema: referralRequests.requestPayout,
    authorize: requireCustomer,
    handle: requestPayout,
  }),
  cancelPayout: defineCallable({
    schema: referralRequests.cancelPayout,
    authorize: requireCustomer,
    handle: cancelPayout,
  }),
  setLeadStatus: defineCallable({
    schema: referralRequests.setLeadStatus,
    authorize: requireAdmin,
    handle: setLeadStatus,
  }),
  findLeadMatches: defineCallable({
    schema: referralRequests.findLeadMatches,
    authorize: requireAdmin,
    handle: findLeadMatches,
  }),
  setReferralReward: defineCallable({
    schema: referralRequests.setReferralReward,
    authorize: requireAdmin,
    handle: setReferralReward,
  }),
  decidePayout: defineCallable({
    schema: referralRequests.decidePayout,
    authorize: requireAdmin,
    handle: decidePayout,
  }),
};
