import { createContext, use } from 'react';

import type { AppSettings } from '@/types/settings';

export const AppSettingsContext = createContext<AppSettings | null>(null);

export function useAppSettings(): AppSettings {
  const settings = use(AppSettingsContext);
  if (!settings) throw new Error('useAppSettings() was called outside AppSettingsContext');
  return settings;
}
