import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/context';
import { deviceChanged } from '@/store/slices/device';
import { syncWithServer, updateToday } from '@/store/sync';
import { useStoreDispatch, useStoreSelector } from './useStore';

const RETRY_INTERVAL_MS = 5000;
const CLOCK_INTERVAL_MS = 5000;

/** Syncs on sign-in, launch, resume and reconnect, and keeps retrying while work is left. */
export function useSync() {
  const { network } = useServices();
  const dispatch = useStoreDispatch();
  const token = useStoreSelector(state => state.session.token);
  const isConnected = useStoreSelector(state => state.device.isConnected);
  const needsRetry = useStoreSelector(
    ({ device, outbox, settings }) =>
      !device.isServerReachable || outbox.length > 0 || !settings.account,
  );

  useEffect(
    () =>
      network.subscribe(value =>
        dispatch(deviceChanged({ isConnected: value })),
      ),
    [network, dispatch],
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

  useEffect(() => {
    if (!token || !isConnected || !needsRetry) return;
    // A sync that waits for a timeout outlasts the interval, and retries must not pile up.
    let isSyncing = false;
    const timer = setInterval(async () => {
      if (isSyncing) return;
      isSyncing = true;
      await dispatch(syncWithServer());
      isSyncing = false;
    }, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isConnected, needsRetry, dispatch]);
}
