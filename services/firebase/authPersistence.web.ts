// Browsers have no SecureStore.
export { browserLocalPersistence as authPersistence } from 'firebase/auth';
