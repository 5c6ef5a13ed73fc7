import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppSettingsContext } from '@/contexts/AppSettingsContext';
import type { AppSettings } from '@/types/settings';

export function App({ settings }: { settings: AppSettings }): ReactNode {
  return (
    <AppSettingsContext value={settings}>
      <Text>Vorbohne</Text>
    </AppSettingsContext>
  );
}
