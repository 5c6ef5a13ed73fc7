import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import {
  getCurrentPosition,
  getLocationPermission,
  getRecentPosition,
  requestLocationPermission,
} from '@/services/location';
import { openSystemSettings } from '@/services/systemSettings';
import { setFocus, useDiscoverStore } from '@/store/discoverStore';
import type { Coordinates } from '@/types/geo';
import type { LocationStatus } from '@/types/map';

/** Only `user` may show a system dialog. `foreground` leaves a searched place in focus. */
type Trigger = 'start' | 'foreground' | 'user';

export interface DeviceLocation {
  /** The last attempt's result; null until the first attempt ends. */
  status: LocationStatus | null;
  isLocating: boolean;
  locateDevice: () => Promise<LocationStatus>;
  /** Null on the web. */
  openSystemSettings: (() => void) | null;
}

async function updatePosition(trigger: Trigger): Promise<LocationStatus> {
  const initialFocus = useDiscoverStore.getState().focus;
  const permission = await (
    trigger === 'user' ? requestLocationPermission : getLocationPermission
  )();
  if (permission !== 'granted') {
    useDiscoverStore.setState({ lastPosition: null });
    return permission;
  }

  const applyPosition = (position: Coordinates): void => {
    const { focus } = useDiscoverStore.getState();
    useDiscoverStore.setState({ lastPosition: position });
    // A position that arrives late must not undo a search or a pan.
    if (trigger !== 'foreground' && focus === initialFocus) {
      setFocus({ kind: 'device', ...position, zoom: null });
    } else if (focus?.kind === 'device') {
      setFocus({ ...focus, ...position });
    }
  };

  const recentPosition = await getRecentPosition();
  if (recentPosition) applyPosition(recentPosition);
  try {
    // Closing Android's dialog is a return to the foreground, which must not open it again.
    const mayShowUserSettingsDialog = trigger === 'user';
    applyPosition(await getCurrentPosition({ accuracy: 'Balanced', mayShowUserSettingsDialog }));
  } catch {
    if (!recentPosition) return 'unavailable';
  }
  return 'located';
}

/** Locates the device on mount and on return to the foreground, if that is already permitted. */
export function useDeviceLocation(): DeviceLocation {
  const [status, setStatus] = useState<LocationStatus | null>(null);
  const { mutate, mutateAsync, isPending } = useMutation({
    mutationFn: updatePosition,
    onSettled: (result) => setStatus(result ?? 'unavailable'),
  });

  // The permission dialog itself sends the app to the background and back.
  const handleForeground = useEffectEvent(() => {
    if (!isPending) mutate('foreground');
  });
  useEffect(() => {
    mutate('start');
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [mutate]);

  return {
    status,
    isLocating: isPending,
    locateDevice: () => mutateAsync('user').catch(() => 'unavailable'),
    openSystemSettings,
  };
}
