import type { ReactNode } from 'react';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useStoreDispatch } from '@/hooks/useStore';
import { hasErrorCode } from '@/store/requestErrors';
import { cacheBrowsingChanged } from '@/store/slices/session';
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
  const dispatch = useStoreDispatch();
  const openSearch = useOpenSearch();
  const { error } = query;
  if (!error || query.isFetching) return skeleton;

  if (hasErrorCode(error, 'unauthorized')) {
    return (
      <EmptyState
        isError
        icon="lock-closed-outline"
        title="You are signed out"
        message={error.message}
        action={{
          label: 'Sign in',
          onPress: () => dispatch(cacheBrowsingChanged(false)),
        }}
      />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        isError
        icon="help-circle-outline"
        title="Not on Forereel"
        message={error.message}
        action={{ label: 'Search', onPress: openSearch }}
      />
    );
  }
  const action = { label: 'Retry', onPress: query.refetch };
  return hasErrorCode(error, 'offline') ? (
    <EmptyState
      isError
      icon="cloud-offline-outline"
      title="Not saved for offline"
      message="Connect to the internet to load this page."
      action={action}
    />
  ) : (
    <EmptyState
      isError
      icon="alert-circle-outline"
      title="That did not load"
      message={error.message}
      action={action}
    />
  );
}
