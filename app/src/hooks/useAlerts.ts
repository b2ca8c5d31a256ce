import { api } from '@/store/api';
import { useStoreSelector } from './useStore';

const POLLING_INTERVAL_MS = 60_000;

/** Polls, so that news reaches the inbox even when no push arrives. */
export function useAlerts() {
  const isDenied = useStoreSelector(
    state => state.device.permission === 'denied',
  );
  return api.useGetAlertsInfiniteQuery(
    { countdowns: !isDenied },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
}
