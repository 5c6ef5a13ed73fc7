import * as Location from 'expo-location';

import { MINUTE_MS } from '@/lib/berlinTime';
import type { Coordinates } from '@/types/geo';

type LocationPermission = 'granted' | 'undetermined' | 'denied';

interface PositionOptions {
  accuracy: 'Balanced' | 'High';
  /** Lets Android ask the user to switch location services on. */
  mayShowUserSettingsDialog: boolean;
}

const POSITION_TIMEOUT_MS = 8000;
const MAX_LAST_POSITION_AGE_MS = 10 * MINUTE_MS;

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Never shows the system's dialog. */
export async function getLocationPermission(): Promise<LocationPermission> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Returns at once: the system's cached position, or null if it has no recent one. */
export async function getRecentPosition(): Promise<Coordinates | null> {
  const location = await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS });
  return location && toCoordinates(location);
}

/** Rejects if location services are off, or after a timeout: the native call can hang. */
export function getCurrentPosition({
  accuracy,
  mayShowUserSettingsDialog,
}: PositionOptions): Promise<Coordinates> {
  // `maximumAge` is passed through to the browser, which would otherwise reuse any old position.
  const options = {
    accuracy: Location.Accuracy[accuracy],
    mayShowUserSettingsDialog,
    maximumAge: 0,
  };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within timeoutMs=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync(options)
      .then((location) => resolve(toCoordinates(location)), reject)
      .finally(() => clearTimeout(timer));
  });
}
