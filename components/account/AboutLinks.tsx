import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const PAGES = [
  { page: 'notice', icon: 'business' },
  { page: 'privacy', icon: 'lock-closed' },
  { page: 'terms', icon: 'document-text' },
  { page: 'credits', icon: 'heart' },
] as const;

export function AboutLinks(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Section title={t('profile.about')}>
      <ListGroup>
        {PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            tone="muted"
            title={t(`legalPages.${page}`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
