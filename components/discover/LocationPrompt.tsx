import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { LocationStatus } from '@/types/map';

import { PromptCard } from './PromptCard';

interface LocationPromptProps {
  status: Exclude<LocationStatus, 'located'>;
  isLocating: boolean;
  onLocate: () => void;
  onSearch: () => void;
}

/** Explains the permission before the system asks for it; after a refusal, points to search. */
export function LocationPrompt({
  status,
  isLocating,
  onLocate,
  onSearch,
}: LocationPromptProps): ReactNode {
  const { t } = useLocale();
  return status === 'undetermined' ? (
    <PromptCard
      illustration="cappuccino"
      icon="navigate"
      title={t('location.undeterminedTitle')}
      message={t('location.undeterminedMessage')}
      action={{ label: t('location.allow'), onPress: onLocate, loading: isLocating }}
    />
  ) : (
    <PromptCard
      illustration="cappuccino"
      icon="search"
      title={t(`location.${status}Title`)}
      message={t('location.searchPrompt')}
      action={{ label: t('location.search'), onPress: onSearch }}
    />
  );
}
