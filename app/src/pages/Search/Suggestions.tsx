import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { List } from '@/components/List';
import { Pill } from '@/components/Pill';
import { QueryFallback } from '@/components/QueryFallback';
import { Rail } from '@/components/Rail';
import { SectionTitle } from '@/components/SectionTitle';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { recentSearchesCleared } from '@/store/slices/settings';
import { renderPersonRow, renderStudioRow } from './rows';

export function Suggestions({
  onSelectRecent,
}: {
  onSelectRecent(query: string): void;
}) {
  const dispatch = useStoreDispatch();
  const recentSearches = useStoreSelector(
    state => state.settings.recentSearches,
  );
  const query = api.useGetSuggestionsQuery();
  const { data, refetch } = query;
  const { people = [], studios = [] } = data ?? {};

  // Refetched on focus and not after a follow, so that rows stay put under the thumb.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <List>
      {recentSearches.length > 0 && (
        <>
          <SectionTitle
            title="Recent"
            action={{
              label: 'Clear',
              'aria-label': 'Clear recent searches',
              onPress: () => dispatch(recentSearchesCleared()),
            }}
          />
          <Rail>
            {recentSearches.map(recent => (
              <Pill
                key={recent}
                icon="time-outline"
                label={recent}
                onPress={() => onSelectRecent(recent)}
              />
            ))}
          </Rail>
        </>
      )}
      {(query.isLoading || people.length > 0) && (
        <SectionTitle title="People to follow" />
      )}
      {!data && (
        <QueryFallback query={query} skeleton={<FollowRowSkeleton />} />
      )}
      {people.map(renderPersonRow)}
      {studios.length > 0 && <SectionTitle title="Studios to follow" />}
      {studios.map(renderStudioRow)}
      {data && people.length + studios.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Find someone to follow"
          message="Search for an actor, director, studio or film."
        />
      )}
    </List>
  );
}
