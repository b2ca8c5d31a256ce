import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { PosterGridSkeleton } from '@/components/PosterGrid';
import { QueryFallback } from '@/components/QueryFallback';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FILM_SORT_OPTIONS, SortButton } from '@/components/SortButton';
import { StatusBanner } from '@/components/StatusBanner';
import { TabHeader } from '@/components/TabHeader';
import type { FilmFlag } from '@/hooks/useFilmFlag';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import { api } from '@/store/api';
import { selectFilmSort } from '@/store/selectors';
import { librarySortChanged } from '@/store/slices/settings';
import { FlaggedFilms } from './FlaggedFilms';
import { FollowList } from './FollowList';
import type { LibrarySort } from './listOptions';

const SEGMENTS = [
  { value: 'saved', label: 'Saved' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'following', label: 'Following' },
] as const;

const SORT_OPTIONS: { value: LibrarySort; label: string }[] = [
  ...FILM_SORT_OPTIONS,
  { value: 'added', label: 'Recently added' },
];

function selectLibrarySort(state: RootState): LibrarySort {
  return state.settings.isLibrarySortedByAddition
    ? 'added'
    : selectFilmSort(state);
}

export function LibraryPage() {
  const libraryQuery = api.useGetLibraryQuery();
  const [segment, setSegment] = useState<FilmFlag | 'following'>('saved');
  const [query, setQuery] = useState('');
  const dispatch = useStoreDispatch();
  const sort = useStoreSelector(selectLibrarySort);
  const isFilmList = segment !== 'following';

  return (
    <>
      <TabHeader title="Library" />
      <StatusBanner fetchedAt={libraryQuery.data?.fetched_at} />
      <View style={tw`pb-2`}>
        <SearchField
          label="Search your library"
          placeholder="Search your library"
          value={query}
          onChangeText={setQuery}
          onClear={() => setQuery('')}
        />
      </View>
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        trailing={
          <SortButton
            options={SORT_OPTIONS}
            value={sort}
            onChange={value => dispatch(librarySortChanged(value))}
          />
        }
      />
      {!libraryQuery.data && (
        <QueryFallback
          query={libraryQuery}
          skeleton={isFilmList ? <PosterGridSkeleton /> : <FollowRowSkeleton />}
        />
      )}
      {libraryQuery.data &&
        (isFilmList ? (
          <FlaggedFilms
            key={segment}
            flag={segment}
            sort={sort}
            query={query}
          />
        ) : (
          <FollowList sort={sort} query={query} />
        ))}
    </>
  );
}
