import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { Lead, LeadMatch } from '@/types/referral';

import { Monogram } from '../../illustrations/Monogram';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { RowsSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { describeMatch } from './describeMatch';

interface LeadMatchesProps {
  lead: Lead;
  query: UseQueryResult<LeadMatch[]>;
  onOpenCafe: (cafeId: string) => void;
}

/** Lists the likely matches, or only the linked café once there is one. */
export function LeadMatches({ lead, query, onOpenCafe }: LeadMatchesProps): ReactNode {
  const { t } = useLocale();
  const isLinked = lead.cafeId !== null;

  const renderMatches = (matches: LeadMatch[]): ReactNode => {
    if (matches.length === 0) {
      return <Text color="muted">{t('leads.detail.noMatches', { city: lead.city })}</Text>;
    }
    const shownMatches = matches.filter(({ cafeId }) => !isLinked || cafeId === lead.cafeId);
    return (
      <ListGroup>
        {shownMatches.map((match) => (
          <ListRow
            key={match.cafeId}
            leading={<Monogram name={match.name} size={36} />}
            title={match.name}
            subtitle={describeMatch(match, t)}
            onPress={() => onOpenCafe(match.cafeId)}
          />
        ))}
      </ListGroup>
    );
  };

  return (
    <Section title={t(isLinked ? 'leads.detail.linkedCafe' : 'leads.detail.matches')}>
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={1} />}>
        {renderMatches}
      </QueryView>
    </Section>
  );
}
