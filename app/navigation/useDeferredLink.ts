import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import { canOpenPath, openPath } from './linking';

/** Matches "https://host" or a custom scheme, whose first segment is already part of the path. */
const URL_PREFIX = /^(https?:\/\/[^/]+|[a-z]+:\/\/)/;

/** Keeps a link that needs a signed-in user, and opens it after the sign-in. */
export function useDeferredLink(isSignedIn: boolean): void {
  const deferredPath = useRef<string | null>(null);

  const deferUrl = useEffectEvent((url: string | null) => {
    const path = url?.replace(URL_PREFIX, '');
    if (path && !isSignedIn && !canOpenPath(path)) deferredPath.current = path;
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => deferUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => deferUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isSignedIn || deferredPath.current === null) return;
    openPath(deferredPath.current);
    deferredPath.current = null;
  }, [isSignedIn]);
}
