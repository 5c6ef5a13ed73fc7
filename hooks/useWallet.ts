import { useUser } from '@/contexts/UserContext';
import { watchWallet } from '@/services/wallet';
import type { Wallet } from '@/types/credit';

import { type LiveResult, useLiveQuery } from './useLiveQuery';

export function useWallet(): LiveResult<Wallet> {
  return useLiveQuery(watchWallet(useUser().id));
}
