import { type ReactNode, use, useEffect } from 'react';

import { InvitationPitch } from '@/components/cafe/InvitationPitch';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { showErrorToast } from '@/components/ui/Toast';
import { useGoBack } from '@/components/ui/useGoBack';
import { UserContext } from '@/contexts/UserContext';
import { useSessionStatus } from '@/hooks/session/useSessionStatus';
import { useSignOut } from '@/hooks/session/useSignOut';
import { parseInvitationCode } from '@/lib/referrals/invitationCode';
import { useLocale } from '@/locales/useLocale';
import { saveInvitationCode } from '@/store/invitationStore';
import type { ScreenProps } from '@/types/routes';

const MAX_WIDTH = 480;

export function JoinInvitationScreen({
  route,
  navigation,
}: ScreenProps<'JoinInvitation'>): ReactNode {
  const { t } = useLocale();
  const user = use(UserContext);
  const sessionStatus = useSessionStatus();
  const signOut = useSignOut();
  const goBack = useGoBack();
  const code = parseInvitationCode(route.params.code);

  useEffect(() => saveInvitationCode(code), [code]);

  // Signing out clears every store on the device, so the code is saved again afterwards.
  const switchAccount = (): void =>
    void signOut.mutateAsync().then(() => saveInvitationCode(code), showErrorToast);

  const renderFooter = (): ReactNode => {
    if (sessionStatus === 'signedOut') {
      return (
        <>
          <Button
            label={t('joinInvitation.signUp')}
            onPress={() => navigation.navigate('SignUp', { role: 'operator' })}
          />
          <Button
            variant="link"
            size="small"
            label={t('joinInvitation.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      );
    }
    if (user?.role === 'customer') {
      return (
        <>
          <Banner tone="muted" message={t('joinInvitation.customerNotice')} />
          <Button label={t('auth.signOut')} loading={signOut.isPending} onPress={switchAccount} />
        </>
      );
    }
    if (user?.cafeId === null) {
      return (
        <Button
          label={t('cafeSetup.addAddress')}
          onPress={() => navigation.replace('CafeProfile')}
        />
      );
    }
    return (
      <>
        {user && <Banner tone="muted" message={t('joinInvitation.partnerNotice')} />}
        <Button label={t('joinInvitation.openApp')} onPress={goBack} />
      </>
    );
  };

  return (
    <Screen title={t('joinInvitation.label')} maxWidth={MAX_WIDTH} footer={renderFooter()}>
      <InvitationPitch code={code} />
    </Screen>
  );
}
