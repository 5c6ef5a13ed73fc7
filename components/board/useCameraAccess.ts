import { type PermissionResponse, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  /** Null while loading. */
  permission: PermissionResponse | null;
  requestPermission: () => Promise<PermissionResponse>;
}

/** The camera permission, read again when the app returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  return { permission, requestPermission };
}
