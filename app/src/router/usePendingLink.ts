import { findFocusedRoute, useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/selectors';
import {
  cacheBrowsingChanged,
  selectIsSessionExpired,
} from '@/store/slices/session';
import { signInChanged } from '@/store/slices/signIn';
import { linking } from './linking';

const URL_ORIGIN = /^(forereel:\/|https?:\/\/[^/]+)/;
/** The pages that signing in leads through anyway. */
const SIGN_IN_ROUTES = ['Welcome', 'Feed'];

function parseLink(url: string) {
  const path = url.replace(URL_ORIGIN, '');
  const state = linking.getStateFromPath?.(path, linking.config);
  const route = state && findFocusedRoute(state);
  return route && { path, routeName: route.name };
}

/** Defers a link whose page is not mounted, and opens it once it is. */
export function usePendingLink(canOpenPages: boolean) {
  const dispatch = useStoreDispatch();
  const openPath = useLinkTo();
  const pendingPath = useStoreSelector(state => state.signIn.pendingPath);
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);
  const isSessionConfirmed =
    useStoreSelector(state => selectSyncStatus(state) !== undefined) &&
    !isSessionExpired;
  const isLaunchOverRef = useRef(false);
  // Kept out of the persisted state, because it contains a token.
  const signInPathRef = useRef<string>(null);

  const deferLink = useEffectEvent((url: string | null) => {
    const link = url && parseLink(url);
    if (!link) return;
    if (!canOpenPages && !SIGN_IN_ROUTES.includes(link.routeName)) {
      dispatch(signInChanged({ pendingPath: link.path }));
    }
    // The user is browsing saved data, or has a session that is about to prove expired.
    if (canOpenPages && !isSessionConfirmed && link.routeName === 'Welcome') {
      signInPathRef.current = link.path;
      dispatch(cacheBrowsingChanged(false));
    }
  });

  // A launch learns that its session has expired only after it has opened the link.
  useEffect(() => {
    if (isSessionConfirmed) isLaunchOverRef.current = true;
    if (isLaunchOverRef.current) return;
    Linking.getInitialURL().then(url => deferLink(url));
  }, [isSessionExpired, isSessionConfirmed]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      deferLink(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (canOpenPages && pendingPath) {
      dispatch(signInChanged({ pendingPath: null }));
      openPath(pendingPath);
    }
    if (!canOpenPages && isSessionExpired && signInPathRef.current) {
      openPath(signInPathRef.current);
      signInPathRef.current = null;
    }
  }, [canOpenPages, isSessionExpired, pendingPath, dispatch, openPath]);
}
