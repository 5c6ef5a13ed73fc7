import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const STEPS = [
  { name: 'recommend', icon: 'heart' },
  { name: 'contact', icon: 'chatbubbles' },
  { name: 'earn', icon: 'gift' },
] as const;

export function HowItWorks(): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('referrals.steps.title')}>
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`referrals.steps.${name}`)}
            subtitle={t(`referrals.steps.${name}Detail`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
