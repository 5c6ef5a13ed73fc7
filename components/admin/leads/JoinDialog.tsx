import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import type { Lead, LeadMatch } from '@/types/referral';

import { ChoiceRow } from '../../ui/ChoiceRow';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/form/TextField';
import { describeMatch } from './describeMatch';

interface JoinDialogProps {
  lead: Lead;
  matchesQuery: UseQueryResult<LeadMatch[]>;
  loading: boolean;
  error: unknown;
  onSearch: (cafeName: string) => void;
  onConfirm: (cafeId: string | null) => void;
  onCancel: () => void;
}

/** Confirms `joined` and selects the café to link. For a joined lead it only links. */
export function JoinDialog({
  lead,
  matchesQuery,
  loading,
  error,
  onSearch,
  onConfirm,
  onCancel,
}: JoinDialogProps): ReactNode {
  const { t } = useLocale();
  const [choice, setChoice] = useState<{ cafeId: string | null } | null>(null);
  const matches = matchesQuery.data ?? [];
  // The server links such a café even without a choice, so linking cannot be postponed.
  const identifiedMatches = matches.filter((match) => match.usedInvitation || match.hasSameName);
  const bestMatch = identifiedMatches.find(({ conflict }) => conflict === null);
  const selectedCafeId = (choice ?? bestMatch)?.cafeId ?? null;
  const isJoined = lead.status === 'joined';
  const { cafeName, rewardCents } = lead;

  const searchCafes = (text: string): void => {
    setChoice(null);
    onSearch(text);
  };

  return (
    <Dialog
      title={isJoined ? t('leads.actions.link') : t('leads.join.title', { cafeName })}
      message={isJoined ? t('leads.join.linkMessage') : t('leads.join.message', { rewardCents })}
      confirmLabel={t(isJoined ? 'leads.join.confirmLink' : 'leads.join.confirm')}
      loading={loading || matchesQuery.isFetching}
      error={error ?? matchesQuery.error}
      onConfirm={() => onConfirm(selectedCafeId)}
      onCancel={onCancel}
    >
      <TextField
        hideLabel
        label={t('leads.join.search')}
        placeholder={t('leads.join.search')}
        icon="search"
        autoCorrect={false}
        onChangeText={searchCafes}
      />
      <View role="radiogroup" aria-label={t('leads.actions.link')}>
        {matches.map((match) => (
          <ChoiceRow
            key={match.cafeId}
            title={match.name}
            subtitle={describeMatch(match, t)}
            selected={match.cafeId === selectedCafeId}
            disabled={match.conflict !== null}
            onPress={() => setChoice(match)}
          />
        ))}
        {identifiedMatches.length === 0 && (
          <ChoiceRow
            title={t('leads.join.noCafe')}
            selected={selectedCafeId === null}
            onPress={() => setChoice({ cafeId: null })}
          />
        )}
      </View>
    </Dialog>
  );
}
