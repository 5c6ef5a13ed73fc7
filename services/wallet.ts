import { collectionPaths } from '@/lib/collectionPaths';
import type { Wallet } from '@/types/credit';

import { type LiveQuery, mapLiveQuery, watchDocument } from './firebase/liveQuery';

const EMPTY_WALLET: Wallet = { earnedCents: 0, availableCents: 0 };

export function watchWallet(userId: string): LiveQuery<Wallet> {
  const source = watchDocument<Wallet>(collectionPaths.wallets, userId);
  return mapLiveQuery(source, (wallet) => wallet ?? EMPTY_WALLET);
}
