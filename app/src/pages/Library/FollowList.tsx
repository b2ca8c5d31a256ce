import { type DateLocale, type Follow, sortFilms } from '@forereel/core';
import { EmptyState } from '@/components/EmptyState';
import { FollowRow } from '@/components/FollowRow';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/SectionTitle';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectFilmSort, selectIsPro, selectLibrary } from '@/store/selectors';
import { createFilmFollow } from '@/store/writes';
import { formatShortRelease } from '@/text/films';
import { formatRoles } from '@/text/people';
import { FreeLimitMeter } from './FreeLimitMeter';

function formatCaption(
  { target_type, film, roles }: Follow,
  locale: DateLocale,
) {
  if (film) return formatShortRelease(film, locale);
  if (target_type === 'studio') return 'Every film';
  return roles ? `Only as ${formatRoles(roles).toLowerCase()}` : 'Every role';
}

export function FollowList() {
  const locale = useDateLocale();
  const openSearch = useOpenSearch();
  const isPro = useStoreSelector(selectIsPro);
  const follows = useStoreSelector(state => selectLibrary(state).follows);
  const sort = useStoreSelector(selectFilmSort);
  const films = follows.flatMap(follow => follow.film ?? []);

  function renderSection(title: string, sectionFollows: Follow[]) {
    if (sectionFollows.length === 0) return null;
    return [
      <SectionTitle key={title} title={title} />,
      sectionFollows.map(follow => (
        <FollowRow
          key={follow.target_id}
          target={follow}
          caption={formatCaption(follow, locale)}
        />
      )),
    ];
  }

  return (
    <List>
      {!isPro && <FreeLimitMeter />}
      {follows.length === 0 && (
        <EmptyState
          icon="people-outline"
          title="Not following anyone yet"
          message="The people, studios and films you follow are listed here."
          action={{ label: 'Find people to follow', onPress: openSearch }}
        />
      )}
      {renderSection(
        'People',
        follows.filter(follow => follow.target_type === 'person'),
      )}
      {renderSection(
        'Studios',
        follows.filter(follow => follow.target_type === 'studio'),
      )}
      {renderSection('Films', sortFilms(films, sort).map(createFilmFollow))}
    </List>
  );
}
