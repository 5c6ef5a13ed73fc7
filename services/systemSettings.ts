import { Linking } from 'react-native';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
