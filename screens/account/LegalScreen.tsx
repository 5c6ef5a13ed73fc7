import type { ReactNode } from 'react';

import { LegalSectionView } from '@/components/account/LegalSectionView';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { useAppSettings } from '@/contexts/AppSettingsContext';
import { getLegalPages } from '@/locales/legal/getLegalPages';
import { useLocale } from '@/locales/useLocale';
import type { ScreenProps } from '@/types/routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { page } = route.params;
  const { t, language } = useLocale();
  const { company } = useAppSettings();
  return (
    <Screen title={t(`legalPages.${page}`)} offlineBanner={false}>
      <ListGroup>
        {getLegalPages(language, company)[page].map((section) => (
          <LegalSectionView key={section.heading} {...section} />
        ))}
      </ListGroup>
    </Screen>
  );
}
