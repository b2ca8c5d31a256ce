import type { SearchGroup, SearchResults } from '@forereel/core';
import uniqBy from 'lodash/uniqBy';
import { EmptyState } from '@/components/EmptyState';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { List } from '@/components/List';
import { PosterGridSkeleton, renderPosterRows } from '@/components/PosterGrid';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionTitle } from '@/components/SectionTitle';
import { api } from '@/store/api';
import { renderPersonRow, renderStudioRow } from './rows';

interface Props {
  query: string;
  group: SearchGroup | undefined;
  onSelectGroup(group: SearchGroup | undefined): void;
  onClear(): void;
}

export function Results({ query, group, onSelectGroup, onClear }: Props) {
  // `data` holds the previous query's results until the current query's arrive.
  const search = api.useSearchCatalogueInfiniteQuery({ q: query, group });
  const pages = search.data?.pages ?? [];
  const skeleton =
    group === 'films' ? (
      <PosterGridSkeleton rowCount={1} />
    ) : (
      <FollowRowSkeleton count={4} />
    );

  function listResults<Group extends SearchGroup>(name: Group) {
    if (group && group !== name) return [];
    return uniqBy(
      pages.flatMap<SearchResults[Group][number]>(page => page[name]),
      'id',
    );
  }

  function renderTitle(name: SearchGroup, title: string) {
    const hasMore = !group && typeof pages[0]?.next_offsets[name] === 'number';
    const action = {
      label: 'See all',
      'aria-label': `See all ${name}`,
      onPress: () => onSelectGroup(name),
    };
    return <SectionTitle title={title} action={hasMore ? action : undefined} />;
  }

  const people = listResults('people');
  const studios = listResults('studios');
  const films = listResults('films');
  const isEmpty = people.length + studios.length + films.length === 0;

  if (!search.currentData && (isEmpty || search.isError)) {
    return <QueryFallback query={search} skeleton={skeleton} />;
  }
  if (isEmpty) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No ${group ?? 'results'} for “${query}”`}
        message="Try another spelling, or just part of the name."
        action={
          group
            ? {
                label: 'Search everything',
                onPress: () => onSelectGroup(undefined),
              }
            : { label: 'Start over', onPress: onClear }
        }
      />
    );
  }
  return (
    // The key returns the list to its top when other results replace these.
    <List
      key={[group, people[0]?.id, studios[0]?.id, films[0]?.id].join()}
      onEndReached={
        group && search.hasNextPage ? search.fetchNextPage : undefined
      }
    >
      {people.length > 0 && renderTitle('people', 'People')}
      {people.map(renderPersonRow)}
      {studios.length > 0 && renderTitle('studios', 'Studios')}
      {studios.map(renderStudioRow)}
      {films.length > 0 && renderTitle('films', 'Films')}
      {renderPosterRows(films)}
      {search.isFetchingNextPage && skeleton}
    </List>
  );
}
