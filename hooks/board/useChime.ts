import { useEffect } from 'react';

import { playChime } from '@/services/board/chime';

const CHIME_INTERVAL_MS = 4000;

/** Repeats the chime while `isRinging`. */
export function useChime(isRinging: boolean): void {
  useEffect(() => {
    if (!isRinging) return undefined;
    void playChime();
    const timer = setInterval(playChime, CHIME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRinging]);
}
