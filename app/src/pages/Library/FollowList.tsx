import type { FilmSummary, Follow } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/SectionTitle';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import {
  selectIsPro,
  selectLibrary,
  selectUpcomingFeedItems,
} from '@/store/selectors';
import { getTargetKey } from '@/store/writes';
import { filterByName } from '@/text/filtering';
import { FollowCard } from './FollowCard';
import { FreeLimitMeter } from './FreeLimitMeter';
import {
  type LibrarySort,
  type ListOptions,
  sortLibraryFilms,
} from './listOptions';
import { NoMatches } from './NoMatches';

const selectNextFilmsByFollow = createSelector(
  [selectUpcomingFeedItems],
  items => {
    const nextFilms = new Map<string, FilmSummary>();
    for (const item of items) {
      for (const link of item.links) {
        const key = getTargetKey(link);
        if (!link.minor_kind && !nextFilms.has(key)) nextFilms.set(key, item);
      }
    }
    return nextFilms;
  },
);

function sortProfileFollows(follows: Follow[], sort: LibrarySort) {
  return sort === 'title'
    ? [...follows].sort((a, b) => a.name.localeCompare(b.name))
    : follows;
}

function sortFilmFollows(follows: Follow[], sort: LibrarySort, today: string) {
  const followsByFilm = new Map(follows.map(follow => [follow.film, follow]));
  const films = follows.flatMap(follow => follow.film ?? []);
  return sortLibraryFilms(films, sort, today).flatMap(
    film => followsByFilm.get(film) ?? [],
  );
}

export function FollowList({ sort, query }: ListOptions) {
  const { today } = useDateLocale();
  const openSearch = useOpenSearch();
  const isPro = useStoreSelector(selectIsPro);
  const allFollows = useStoreSelector(state => selectLibrary(state).follows);
  const nextFilms = useStoreSelector(selectNextFilmsByFollow);
  const follows = filterByName(allFollows, query, follow => follow.name);
  const profileFollows = sortProfileFollows(follows, sort);

  function renderSection(title: string, sectionFollows: Follow[]) {
    if (sectionFollows.length === 0) return null;
    return [
      <SectionTitle key={title} title={title} />,
      sectionFollows.map(follow => (
        <FollowCard
          key={follow.target_id}
          follow={follow}
          nextFilm={nextFilms.get(getTargetKey(follow))}
        />
      )),
    ];
  }

  return (
    <List>
      {!isPro && query === '' && <FreeLimitMeter />}
      {allFollows.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="Not following anyone yet"
          message="The people, studios and films you follow are listed here."
          action={{ label: 'Find people to follow', onPress: openSearch }}
        />
      )}
      {allFollows.length > 0 && follows.length === 0 && (
        <NoMatches query={query} />
      )}
      {renderSection(
        'People',
        profileFollows.filter(follow => follow.target_type === 'person'),
      )}
      {renderSection(
        'Studios',
        profileFollows.filter(follow => follow.target_type === 'studio'),
      )}
      {renderSection('Films', sortFilmFollows(follows, sort, today))}
    </List>
  );
}
