import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/context';
import { checkForChanges } from '@/store/refetch';
import { selectNeedsRetry } from '@/store/selectors';
import { deviceChanged } from '@/store/slices/device';
import { registerDevice, syncWithServer, updateToday } from '@/store/sync';
import { useIsInForeground } from './useIsInForeground';
import { useRetry } from './useRetry';
import { useStoreDispatch, useStoreSelector } from './useStore';

const POLL_INTERVAL_MS = 30_000;
const CLOCK_INTERVAL_MS = 5000;

/** Syncs on sign-in, launch, resume and reconnect, retries what failed, and polls for changes. */
export function useSync() {
  const { network, push } = useServices();
  const dispatch = useStoreDispatch();
  const token = useStoreSelector(state => state.session.token);
  const isConnected = useStoreSelector(state => state.device.isConnected);
  const needsRetry = useStoreSelector(selectNeedsRetry);
  const shouldPoll = useIsInForeground() && token !== null && !needsRetry;

  useEffect(
    () =>
      network.subscribe(value =>
        dispatch(deviceChanged({ isConnected: value })),
      ),
    [network, dispatch],
  );

  useEffect(
    () => push.onTokenChange(device => dispatch(registerDevice(device))),
    [push, dispatch],
  );

  useEffect(() => {
    const timer = setInterval(() => dispatch(updateToday()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useEffect(() => {
    if (!token) return;
    dispatch(syncWithServer());
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') dispatch(syncWithServer());
    });
    return () => subscription.remove();
  }, [token, isConnected, dispatch]);

  useRetry(token !== null && needsRetry, syncWithServer);

  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(
      () => dispatch(checkForChanges()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [shouldPoll, dispatch]);
}
