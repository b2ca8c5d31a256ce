import { EmptyState } from '@/components/EmptyState';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { List } from '@/components/List';
import { Pill } from '@/components/Pill';
import { renderPersonRow, renderStudioRow } from '@/components/profileRows';
import { QueryFallback } from '@/components/QueryFallback';
import { Rail } from '@/components/Rail';
import { SectionTitle } from '@/components/SectionTitle';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useSuggestions } from '@/hooks/useSuggestions';
import { recentSearchesCleared } from '@/store/slices/settings';
import { OpeningSoon } from './OpeningSoon';

export function Suggestions({
  onSelectRecent,
}: {
  onSelectRecent(query: string): void;
}) {
  const dispatch = useStoreDispatch();
  const recentSearches = useStoreSelector(
    state => state.settings.recentSearches,
  );
  const query = useSuggestions();
  const { data } = query;
  const { people = [], studios = [], opening_soon: films = [] } = data ?? {};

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
      {films.length > 0 && <OpeningSoon films={films} />}
      {(query.isLoading || people.length > 0) && (
        <SectionTitle title="People to follow" />
      )}
      {!data && (
        <QueryFallback query={query} skeleton={<FollowRowSkeleton />} />
      )}
      {people.map(renderPersonRow)}
      {studios.length > 0 && <SectionTitle title="Studios to follow" />}
      {studios.map(renderStudioRow)}
      {data && people.length + studios.length + films.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="Find someone to follow"
          message="Search for an actor, director, studio or film."
        />
      )}
    </List>
  );
}
