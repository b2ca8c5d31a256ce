import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { PageHeader } from '@/components/PageHeader';
import { useStoreDispatch } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { discardCache } from '@/store/refetch';

function ErrorPage({ resetErrorBoundary }: FallbackProps) {
  const dispatch = useStoreDispatch();
  const state = useNavigation().getState();
  const isPushedPage = state?.type === 'stack' && state.index > 0;

  return (
    <>
      {isPushedPage && <PageHeader />}
      <View style={styles.error}>
        <EmptyState
          isError
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This page could not be shown. Your follows and saved films are safe."
          action={{
            label: 'Reload',
            onPress: () => dispatch(discardCache()).then(resetErrorBoundary),
          }}
        />
      </View>
    </>
  );
}

/** Leaves the other pages usable when one throws. */
export function PageErrorBoundary({ children }: { children: ReactElement }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorPage}
      onError={error => crashReporter.recordError(error as Error)}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, justifyContent: 'center' },
});
