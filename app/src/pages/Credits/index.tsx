import type { Credit } from '@forereel/core';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import {
  formatCreditCaption,
  groupCreditsByPerson,
  renderCreditRow,
} from '@/components/creditRows';
import { EmptyState } from '@/components/EmptyState';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { List } from '@/components/List';
import { PageHeader } from '@/components/PageHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatusBanner } from '@/components/StatusBanner';
import type { PageProps } from '@/constants/routes';
import { api } from '@/store/api';
import { filterByName } from '@/text/filtering';

function listMatchingPeople(credits: Credit[], searchText: string) {
  return filterByName(
    groupCreditsByPerson(credits),
    searchText,
    person => `${person.name} ${formatCreditCaption(person)}`,
  );
}

/** A film's whole cast and crew. */
export function CreditsPage({ route, navigation }: PageProps<'Credits'>) {
  const { id, section } = route.params;
  const [searchText, setSearchText] = useState('');
  const clearSearch = () => setSearchText('');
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
    cast: listMatchingPeople(film.cast, searchText),
    crew: listMatchingPeople(film.crew, searchText),
  };
  const segments = [
    { value: 'cast', label: `Cast (${people.cast.length})` },
    { value: 'crew', label: `Crew (${people.crew.length})` },
  ] as const;
  return (
    <>
      <PageHeader title={film.title} />
      <StatusBanner fetchedAt={film.fetched_at} />
      <View style={tw`pb-2`}>
        <SearchField
          label="Search the credits"
          placeholder="Name, character or job"
          value={searchText}
          onChangeText={setSearchText}
          onClear={clearSearch}
        />
      </View>
      <SegmentedControl
        options={segments.filter(({ value }) => film[value].length > 0)}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {people[section].length === 0 && (
        <EmptyState
          icon="search-outline"
          title={`Nobody in the ${section} matches`}
          action={{ label: 'Show everyone', onPress: clearSearch }}
        />
      )}
      <List key={`${section} ${searchText}`}>
        {people[section].map(renderCreditRow)}
      </List>
    </>
  );
}
