import { findFocusedRoute, useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { selectIsSessionExpired } from '@/store/slices/session';
import { signInChanged } from '@/store/slices/signIn';
import { linking } from './linking';

const URL_ORIGIN = /^(forereel:\/|https?:\/\/[^/]+)/;
/** The pages that signing in leads through anyway. */
const SIGN_IN_ROUTES = ['Welcome', 'CountrySetup', 'Feed'];

/** Returns the path of `url` if it names a page beyond sign-in. */
function findPagePath(url: string) {
  const path = url.replace(URL_ORIGIN, '');
  const state = linking.getStateFromPath?.(path, linking.config);
  const route = state && findFocusedRoute(state);
  return route && !SIGN_IN_ROUTES.includes(route.name) ? path : null;
}

/** Holds a link that arrives before sign-in, and opens it once `canOpenPages`. */
export function usePendingLink(canOpenPages: boolean) {
  const dispatch = useStoreDispatch();
  const openPath = useLinkTo();
  const pendingPath = useStoreSelector(state => state.signIn.pendingPath);
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);

  const holdLink = useEffectEvent((url: string | null) => {
    const path = url && !canOpenPages && findPagePath(url);
    if (path) dispatch(signInChanged({ pendingPath: path }));
  });

  // A launch learns that its session has expired only after it has opened the link.
  useEffect(() => {
    Linking.getInitialURL().then(url => holdLink(url));
  }, [isSessionExpired]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      holdLink(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canOpenPages || !pendingPath) return;
    dispatch(signInChanged({ pendingPath: null }));
    openPath(pendingPath);
  }, [canOpenPages, pendingPath, dispatch, openPath]);
}
