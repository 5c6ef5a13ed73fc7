import type { Tone } from '@/theme/colors';
import type { PayoutStatus } from '@/types/payout';

export const PAYOUT_TONES: Record<PayoutStatus, Tone> = {
  requested: 'pending',
  approved: 'accent',
  unconfirmed: 'pending',
  sent: 'accent',
  unclaimed: 'pending',
  paid: 'success',
  cancelled: 'muted',
  rejected: 'danger',
  failed: 'danger',
  returned: 'danger',
};
