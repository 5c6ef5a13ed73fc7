import { useEffect, useRef } from 'react';

import type { OrderStatus } from '@/types/order';

import { playHaptic } from '../ui/haptics';

const SUCCESS_STATUSES: readonly OrderStatus[] = ['paid', 'ready', 'collected'];

/** Plays the success haptic when `status` changes to good news, but not for the first one seen. */
export function useStatusHaptics(status: OrderStatus | undefined): void {
  const previousStatusRef = useRef(status);
  useEffect(() => {
    const hasChanged =
      previousStatusRef.current !== undefined && previousStatusRef.current !== status;
    if (hasChanged && status && SUCCESS_STATUSES.includes(status)) playHaptic('success');
    previousStatusRef.current = status;
  }, [status]);
}
