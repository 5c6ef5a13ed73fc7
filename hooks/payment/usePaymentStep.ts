import { useMutation } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { hasReason } from '@/lib/api/requestError';
import { fetchActiveOrders } from '@/services/orders';
import { queryClient } from '@/store/queryClient';
import type { Order } from '@/types/order';
import type { PaymentActivity, PaymentProgress } from '@/types/payment';

import { invalidateQuotes } from '../checkout/quoteQuery';
import { syncActiveOrders } from '../orders/syncActiveOrders';
import { useDebouncedValue } from '../useDebouncedValue';

const MUTATION_KEY = ['paymentStep'];
const SLOW_CALL_MS = 4000;

interface PaymentStep {
  activity: PaymentActivity;
  run: () => Promise<Order | null>;
}

interface PaymentStepRunner extends PaymentProgress {
  /** `onSuccess` is skipped if the customer has left the screen. */
  runStep: (
    activity: PaymentActivity,
    run: PaymentStep['run'],
    onSuccess?: (order: Order | null) => void,
  ) => void;
}

/** Runs one payment call at a time. After an unknown outcome it re-reads the order, then fails. */
export function usePaymentStep(): PaymentStepRunner {
  const userId = useUser().id;
  const { mutate, isPending, variables, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (step: PaymentStep) => step.run(),
    // The mutation stays pending until this settles, so no retry is offered before the re-read.
    onError: async (stepError) => {
      if (!hasReason(stepError, 'unreachable', 'unknown')) return;
      const serverOrders = await fetchActiveOrders(userId).catch(() => null);
      if (serverOrders) await syncActiveOrders(serverOrders);
    },
    // A refusal means that the quote was out of date, and an order changes slots and promotions.
    onSettled: invalidateQuotes,
  });
  const wasPendingEarlier = useDebouncedValue(isPending, SLOW_CALL_MS);

  return {
    activity: isPending ? variables.activity : null,
    isSlow: isPending && wasPendingEarlier,
    error,
    runStep: (activity, run, onSuccess) => {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
      mutate({ activity, run }, { onSuccess });
    },
  };
}
