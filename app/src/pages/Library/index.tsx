import { useState } from 'react';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { PosterGridSkeleton } from '@/components/PosterGrid';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SortButton } from '@/components/SortButton';
import { StatusBanner } from '@/components/StatusBanner';
import { TabHeader } from '@/components/TabHeader';
import type { FilmFlag } from '@/hooks/useFilmFlag';
import { api } from '@/store/api';
import { FlaggedFilms } from './FlaggedFilms';
import { FollowList } from './FollowList';

const SEGMENTS = [
  { value: 'saved', label: 'Saved' },
  { value: 'hidden', label: 'Hidden' },
  { value: 'following', label: 'Following' },
] as const;

export function LibraryPage() {
  const query = api.useGetLibraryQuery();
  const [segment, setSegment] = useState<FilmFlag | 'following'>('saved');
  const isFilmList = segment !== 'following';

  return (
    <>
      <TabHeader title="Library" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
        trailing={<SortButton />}
      />
      {!query.data && (
        <QueryFallback
          query={query}
          skeleton={isFilmList ? <PosterGridSkeleton /> : <FollowRowSkeleton />}
        />
      )}
      {query.data &&
        (isFilmList ? (
          <FlaggedFilms key={segment} flag={segment} />
        ) : (
          <FollowList />
        ))}
    </>
  );
}
