import type { ReactNode } from 'react';
import { useStoreSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/slices/device';
import { EmptyState } from './EmptyState';

interface Props {
  query: {
    error?: { message?: string };
    isFetching: boolean;
    refetch(): unknown;
  };
  skeleton: ReactNode;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, skeleton }: Props) {
  const isOffline = useStoreSelector(selectIsOffline);
  if (!query.error || query.isFetching) return skeleton;

  const action = { label: 'Retry', onPress: query.refetch };
  return isOffline ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not saved for offline"
      message="Connect to the internet to load this page."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="That did not load"
      message={query.error.message}
      action={action}
    />
  );
}
