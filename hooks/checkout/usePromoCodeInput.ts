import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasReason } from '@/lib/api/requestError';
import { quoteCheckout } from '@/services/checkout';
import { setCartPromoCode } from '@/store/cartStore';
import { queryClient } from '@/store/queryClient';

import { getQuoteKey } from './quoteQuery';

interface PromoCodeInput {
  text: string;
  isApplying: boolean;
  error: unknown;
  /** True while the field holds a code that the server has not answered yet. */
  isUnchecked: boolean;
  changeText: (text: string) => void;
  applyCode: () => void;
}

/** A typed code enters the cart only after the server has accepted it. */
export function usePromoCodeInput(cafeId: string): PromoCodeInput {
  const [text, setText] = useState('');
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (typedCode: string) => quoteCheckout(cafeId, typedCode),
    onSuccess: (quote) => {
      const promoCode = quote.codePromotion?.code ?? null;
      queryClient.setQueryData(getQuoteKey(cafeId, promoCode), quote);
      setCartPromoCode(promoCode);
      setText('');
    },
  });
  const hasText = text.trim() !== '';

  return {
    text,
    isApplying: isPending,
    error,
    isUnchecked: hasText && (!error || hasReason(error, 'unreachable')),
    changeText: (nextText) => {
      setText(nextText);
      reset();
    },
    applyCode: () => {
      if (hasText && !isPending) mutate(text);
    },
  };
}
