import { useMutation } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { RequestError } from '@/lib/api/requestError';
import { setFavourite } from '@/services/favourites';

/** `firestore.rules` enforces the same limit. */
const MAX_FAVOURITES = 200;

interface Favourite {
  isFavourite: boolean;
  toggleFavourite: () => void;
}

/** `isFavourite` changes at once, through Firestore's local write, and reverts on a refusal. */
export function useFavourite(cafeId: string, onError: (error: Error) => void): Favourite {
  const { id: userId, favouriteCafeIds } = useUser();
  const isOnline = useIsOnline();
  const isFavourite = favouriteCafeIds.includes(cafeId);
  const { mutate } = useMutation({
    mutationFn: async (shouldAdd: boolean) => {
      // Offline, Firestore would show the change as saved and lose it on the next restart.
      if (!isOnline) throw new RequestError('unreachable');
      if (shouldAdd && favouriteCafeIds.length >= MAX_FAVOURITES) {
        throw new RequestError('too_many_favourites', { max: MAX_FAVOURITES });
      }
      await setFavourite(userId, cafeId, shouldAdd);
    },
    onError,
  });
  return { isFavourite, toggleFavourite: () => mutate(!isFavourite) };
}
