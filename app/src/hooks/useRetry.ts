import { useEffect } from 'react';
import { useServices } from '@/services/context';
import type { Thunk } from '@/store';
import { useIsInForeground } from './useIsInForeground';
import { useStoreDispatch, useStoreSelector } from './useStore';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Dispatches `createThunk()`, which must be stable, with exponential backoff while `isNeeded`.
 * The backoff starts again on reconnect and on resume.
 */
export function useRetry(
  isNeeded: boolean,
  createThunk: () => Thunk<Promise<unknown>>,
) {
  const { crashReporter } = useServices();
  const dispatch = useStoreDispatch();
  const isConnected = useStoreSelector(state => state.device.isConnected);
  const shouldRetry = useIsInForeground() && isConnected && isNeeded;

  useEffect(() => {
    if (!shouldRetry) return;
    let timer: ReturnType<typeof setTimeout>;
    let isCancelled = false;
    function scheduleAttempt(delayMs: number) {
      timer = setTimeout(async () => {
        await dispatch(createThunk()).catch(crashReporter.recordError);
        if (!isCancelled) scheduleAttempt(Math.min(delayMs * 2, MAX_DELAY_MS));
      }, delayMs);
    }
    scheduleAttempt(FIRST_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [shouldRetry, createThunk, dispatch, crashReporter]);
}
