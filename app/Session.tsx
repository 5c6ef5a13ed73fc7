import { type ReactNode, useEffect } from 'react';

import { OnlineContext } from '@/components/ui/OnlineContext';
import { hideToast, showToast } from '@/components/ui/Toast';
import { UserContext } from '@/contexts/UserContext';
import { useConnectionSync } from '@/hooks/session/useConnectionSync';
import { useLanguageSync } from '@/hooks/session/useLanguageSync';
import { usePushMessages } from '@/hooks/session/usePushMessages';
import { useSessionStatus } from '@/hooks/session/useSessionStatus';
import { useSessionSync } from '@/hooks/session/useSessionSync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { i18n } from '@/locales/i18n';
import { useSessionStore } from '@/store/sessionStore';
import type { PushMessage } from '@/types/push';

import { CustomerSession } from './CustomerSession';
import { isPathOpen, openPath } from './navigation/linking';
import { Navigation } from './navigation/Navigation';

function showPushMessage({ title, body, path }: PushMessage): void {
  const action = isPathOpen(path)
    ? undefined
    : { label: i18n.t('kit.open'), onPress: () => openPath(path) };
  showToast({ title, message: body, tone: 'accent', icon: 'notifications', action });
}

/** Runs the subscriptions that outlive every screen. */
export function Session(): ReactNode {
  useSessionSync();
  useConnectionSync();
  useLanguageSync();
  usePushMessages(showPushMessage);
  const status = useSessionStatus();
  const user = useSessionStore((state) => state.user);
  const isOnline = useIsOnline();

  // A notice must not outlive its user's session.
  useEffect(() => hideToast, [user?.id]);

  if (status === 'unknown') return null;
  return (
    <OnlineContext value={isOnline}>
      <UserContext value={user}>
        <Navigation status={status} />
        {user?.role === 'customer' && <CustomerSession />}
      </UserContext>
    </OnlineContext>
  );
}
