import { getStateFromPath, useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { signInChanged } from '@/store/slices/signIn';
import { linking } from './linking';

const SHARED_PAGE_PATH = /\/(film|person|studio)\/[^/?#]+/;

/** Holds a shared link that arrives before sign-in, and opens it once `canOpenPages`. */
export function usePendingLink(canOpenPages: boolean) {
  const dispatch = useStoreDispatch();
  const openPath = useLinkTo();
  const pendingPath = useStoreSelector(state => state.signIn.pendingPath);

  const holdLink = useEffectEvent((url: string | null) => {
    const path = url?.match(SHARED_PAGE_PATH)?.[0];
    if (!canOpenPages && path && getStateFromPath(path, linking.config)) {
      dispatch(signInChanged({ pendingPath: path }));
    }
  });

  useEffect(() => {
    Linking.getInitialURL().then(url => holdLink(url));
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
