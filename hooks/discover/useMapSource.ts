import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppSettings } from '@/contexts/AppSettingsContext';
import { useUser } from '@/contexts/UserContext';
import { updatePreferences } from '@/services/users';
import type { MapSource } from '@/types/map';

import { useIsOnline } from '../useIsOnline';

type LoadStatus = Exclude<MapSource['status'], 'needs_consent'>;

/** Holds the consent and load state of one `MapView`, and must be mounted together with it. */
export function useMapSource(): MapSource {
  const { mapScriptUrl, webAppUrl } = useAppSettings();
  const { id: userId, mapConsent } = useUser();
  const isOnline = useIsOnline();
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const [attempt, setAttempt] = useState(0);
  const [wasOnline, setWasOnline] = useState(isOnline);

  // Firestore applies the write locally at once, and reverts it if the server refuses.
  const consent = useMutation({
    mutationFn: () => updatePreferences(userId, { mapConsent: true }),
  });

  const reloadMap = (): void => {
    setLoadStatus('loading');
    setAttempt(attempt + 1);
  };
  if (!mapConsent && loadStatus !== 'loading') setLoadStatus('loading');
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && loadStatus === 'failed') reloadMap();
  }

  return {
    status: mapConsent ? loadStatus : 'needs_consent',
    scriptUrl: mapScriptUrl,
    baseUrl: webAppUrl,
    attempt,
    grantConsent: () => consent.mutate(),
    markReady: () => setLoadStatus('ready'),
    markFailed: () => setLoadStatus('failed'),
    reloadMap,
  };
}
