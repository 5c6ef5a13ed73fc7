import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n, toLanguage } from '@/locales/i18n';
import { useSessionStore } from '@/store/sessionStore';

/** Applies the user's language, or the device's while signed out. */
export function useLanguageSync(): void {
  const [deviceLocale] = useLocales();
  const language =
    useSessionStore((state) => state.user?.language) ?? toLanguage(deviceLocale?.languageTag);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
