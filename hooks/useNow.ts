import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClockStore } from '@/store/clockStore';

/** Returns the server's estimated time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 15_000): number {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = (): void => setDeviceTime(Date.now());
    // Ticking just after each interval boundary removes a pickup slot as soon as it has passed.
    const timer = setTimeout(updateTime, intervalMs - ((Date.now() + offsetMs) % intervalMs) + 1);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [deviceTime, intervalMs, offsetMs]);

  return deviceTime + offsetMs;
}
