import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClockStore } from '@/store/clockStore';

/** Returns the server's estimated time, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 15_000): number {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [deviceTime, setDeviceTime] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = (): void => setDeviceTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return deviceTime + offsetMs;
}
