import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Provider } from 'react-redux';
import { AfterFeedPreview } from '@/components/AfterFeedPreview';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { EmptyState } from '@/components/EmptyState';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useStoreDispatch } from '@/hooks/useStore';
import { useSync } from '@/hooks/useSync';
import { useServices } from '@/services/context';
import type { Store } from '@/store';
import { endFeedPreview, loadStore } from '@/store/loadStore';

function SyncEffects() {
  useSync();
  useAccountSync();
  return null;
}

function FeedPreviewEnd({ onError }: { onError(error: Error): void }) {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    dispatch(endFeedPreview()).catch(onError);
  }, [dispatch, onError]);
  return null;
}

/** Renders `children` once the stored session is loaded, and keeps the store in sync. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [store, setStore] = useState<Store | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const showFailure = useCallback(
    (error: Error) => {
      services.crashReporter.recordError(error);
      setStore(null);
      setHasFailed(true);
    },
    [services],
  );
  const startLoading = useCallback(() => {
    loadStore(services).then(setStore, showFailure).finally(SplashScreen.hide);
  }, [services, showFailure]);
  useEffect(startLoading, [startLoading]);

  if (store) {
    return (
      <Provider store={store}>
        <FeedPreviewEnd onError={showFailure} />
        <AfterFeedPreview>
          <AfterFirstFrame>
            <SyncEffects />
          </AfterFirstFrame>
        </AfterFeedPreview>
        {children}
      </Provider>
    );
  }
  if (!hasFailed) return null;
  return (
    <View style={styles.error}>
      <EmptyState
        isError
        icon="alert-circle-outline"
        title="Forereel could not start"
        message="Its saved data did not open. Check that your phone has free space."
        action={{ label: 'Retry', onPress: startLoading }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, justifyContent: 'center' },
});
