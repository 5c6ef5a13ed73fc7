import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AboutLinks } from '@/components/account/AboutLinks';
import { CafeLinks } from '@/components/account/CafeLinks';
import { NameDialog } from '@/components/account/NameDialog';
import { ProfileCard } from '@/components/account/ProfileCard';
import { Dialog } from '@/components/ui/Dialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Switch } from '@/components/ui/Switch';
import { showErrorToast } from '@/components/ui/Toast';
import { useUser } from '@/contexts/UserContext';
import { useDataExport } from '@/hooks/account/useDataExport';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useOwnCafe } from '@/hooks/useOwnCafe';
import { useLocale } from '@/locales/useLocale';
import { useSessionStore } from '@/store/sessionStore';
import { colors } from '@/theme/colors';
import type { UserPreferences } from '@/types/user';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

export function ProfileScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const user = useUser();
  const isAdmin = useSessionStore((state) => state.isAdmin);
  const cafe = useOwnCafe().data;
  const nameUpdate = useUpdatePreferences();
  const settingUpdate = useUpdatePreferences();
  const dataExport = useDataExport();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState<'name' | 'signOut' | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
    nameUpdate.reset();
  }

  function saveSetting(changes: Partial<UserPreferences>): void {
    settingUpdate.mutate(changes, { onError: showErrorToast });
  }

  function exportData(): void {
    if (!dataExport.isPending) dataExport.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <Screen title={t('tabs.Profile')} header="large">
      <ProfileCard user={user} onEditName={() => setOpenDialog('name')} />
      {isAdmin && (
        <ListGroup>
          <ListRow
            icon="shield-checkmark"
            title={t('profile.admin')}
            subtitle={t('profile.adminHint')}
            onPress={() => navigation.navigate('AdminTabs')}
          />
        </ListGroup>
      )}
      {user.role === 'operator' && <CafeLinks cafeId={user.cafeId} cafeName={cafe?.name} />}

      <Section title={t('profile.language')}>
        <SegmentedControl
          label={t('profile.language')}
          options={LANGUAGE_OPTIONS}
          value={user.language}
          onChange={(language) => saveSetting({ language })}
        />
      </Section>

      <Section title={t('profile.data')}>
        <ListGroup>
          <ListRow
            icon="map"
            title={t('profile.mapConsent')}
            subtitle={t('profile.mapConsentHint')}
            trailing={
              <Switch
                label={t('profile.mapConsent')}
                value={user.mapConsent}
                onChange={(mapConsent) => saveSetting({ mapConsent })}
              />
            }
          />
          <ListRow
            icon="download"
            title={t('profile.export')}
            subtitle={t('profile.exportHint')}
            trailing={
              dataExport.isPending && (
                <ActivityIndicator aria-label={t('kit.loading')} color={colors.accent} />
              )
            }
            onPress={exportData}
          />
        </ListGroup>
      </Section>

      <AboutLinks />

      <ListGroup>
        <ListRow
          icon="log-out"
          title={t('auth.signOut')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('accountDeletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>

      {openDialog === 'name' && (
        <NameDialog
          user={user}
          isSaving={nameUpdate.isPending}
          error={nameUpdate.error}
          onSave={(changes) => nameUpdate.mutate(changes, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'signOut' && (
        <Dialog
          title={t('profile.signOutTitle')}
          message={t(`profile.signOutMessage.${user.role}`)}
          confirmLabel={t('auth.signOut')}
          loading={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate()}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
