import { groupCreditsByPerson, renderCreditRow } from '@/components/creditRows';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { List } from '@/components/List';
import { PageHeader } from '@/components/PageHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatusBanner } from '@/components/StatusBanner';
import type { PageProps } from '@/constants/routes';
import { api } from '@/store/api';

/** A film's whole cast and crew. */
export function CreditsPage({ route, navigation }: PageProps<'Credits'>) {
  const { id, section } = route.params;
  const query = api.useGetFilmQuery(id);
  const film = query.currentData;
  if (!film) {
    return (
      <>
        <PageHeader />
        <QueryFallback query={query} skeleton={<FollowRowSkeleton />} />
      </>
    );
  }

  const people = {
    cast: groupCreditsByPerson(film.cast),
    crew: groupCreditsByPerson(film.crew),
  };
  const segments = [
    { value: 'cast', label: `Cast (${people.cast.length})` },
    { value: 'crew', label: `Crew (${people.crew.length})` },
  ] as const;
  return (
    <>
      <PageHeader title={film.title} />
      <StatusBanner fetchedAt={film.fetched_at} />
      <SegmentedControl
        options={segments.filter(({ value }) => people[value].length > 0)}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      <List key={section}>{people[section].map(renderCreditRow)}</List>
    </>
  );
}
