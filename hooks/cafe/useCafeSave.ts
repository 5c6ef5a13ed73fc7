import { useMutation } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { hasReason } from '@/lib/api/requestError';
import { watchCafe } from '@/services/cafes';
import { setSessionUser } from '@/store/sessionStore';
import type { Cafe } from '@/types/cafe';

import { setLiveData } from '../useLiveQuery';

export interface CafeSave<Input> {
  submit: (input: Input) => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
  /** The props of `PaidOrdersDialog`; null unless the server has warned about paid orders. */
  confirmation: { warning: unknown; onConfirm: () => void; onCancel: () => void } | null;
}

/** Runs a change to the operator's café, which the server may ask to confirm. */
export function useCafeSave<Input extends { confirmed?: boolean }>(
  saveCafe: (input: Input) => Promise<Cafe>,
  onError?: (error: Error) => void,
): CafeSave<Input> {
  const user = useUser();
  const { mutate, reset, variables, error, isPending, isSuccess } = useMutation({
    mutationFn: (input: Input) => saveCafe(input),
    onSuccess: (cafe) => {
      setLiveData(watchCafe(cafe.id), () => cafe);
      if (user.cafeId === null) setSessionUser({ ...user, cafeId: cafe.id });
    },
    onError,
  });

  const result = { submit: mutate, isPending, isSuccess };
  if (!variables || !hasReason(error, 'orders_at_old_address', 'orders_outside_hours')) {
    return { ...result, error, confirmation: null };
  }
  const onConfirm = (): void => mutate({ ...variables, confirmed: true });
  return { ...result, error: null, confirmation: { warning: error, onConfirm, onCancel: reset } };
}
