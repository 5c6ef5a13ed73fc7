import { start } from '@/app/start';
import { getYandexScriptUrl, parseOriginSetting, requireSettings } from '@/lib/settings';
import { createFirebaseClients } from '@/services/firebase/createClients';

// Expo inlines a setting only where `process.env.NAME` is written out.
const settings = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_YANDEX_MAPS_API_KEY: process.env.EXPO_PUBLIC_YANDEX_MAPS_API_KEY,
  EXPO_PUBLIC_WEB_APP_URL: process.env.EXPO_PUBLIC_WEB_APP_URL,
  EXPO_PUBLIC_COMPANY_NAME: process.env.EXPO_PUBLIC_COMPANY_NAME,
  EXPO_PUBLIC_COMPANY_ADDRESS: process.env.EXPO_PUBLIC_COMPANY_ADDRESS,
  EXPO_PUBLIC_COMPANY_EMAIL: process.env.EXPO_PUBLIC_COMPANY_EMAIL,
  EXPO_PUBLIC_COMPANY_REPRESENTATIVE: process.env.EXPO_PUBLIC_COMPANY_REPRESENTATIVE,
  EXPO_PUBLIC_COMPANY_REGISTRATION: process.env.EXPO_PUBLIC_COMPANY_REGISTRATION,
  EXPO_PUBLIC_COMPANY_VAT_ID: process.env.EXPO_PUBLIC_COMPANY_VAT_ID,
});

start({
  firebase: () =>
    createFirebaseClients({
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    }),
  mapScriptUrl: getYandexScriptUrl(settings.EXPO_PUBLIC_YANDEX_MAPS_API_KEY),
  webAppUrl: parseOriginSetting('EXPO_PUBLIC_WEB_APP_URL', settings.EXPO_PUBLIC_WEB_APP_URL),
  company: {
    name: settings.EXPO_PUBLIC_COMPANY_NAME,
    address: settings.EXPO_PUBLIC_COMPANY_ADDRESS,
    email: settings.EXPO_PUBLIC_COMPANY_EMAIL,
    representative: settings.EXPO_PUBLIC_COMPANY_REPRESENTATIVE,
    registration: settings.EXPO_PUBLIC_COMPANY_REGISTRATION,
    vatId: settings.EXPO_PUBLIC_COMPANY_VAT_ID,
  },
});
