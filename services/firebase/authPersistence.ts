import * as SecureStore from 'expo-secure-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The React Native build exports this function, but the package's public typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** SecureStore allows only letters, digits, ".", "-" and "_"; Firebase's key has ":" and "[]". */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

export const authPersistence: Persistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key)),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key)),
});
