import { type Feed, getListedRelease } from '@forereel/core';
import partition from 'lodash/partition';
import { useState } from 'react';
import { List } from '@/components/List';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SortButton } from '@/components/SortButton';
import { StatusBanner } from '@/components/StatusBanner';
import { TabHeader } from '@/components/TabHeader';
import { useStoreSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { selectFeed, selectFilmSort } from '@/store/selectors';
import { UNDATED_LABEL } from '@/text/films';
import { EmptyFeed } from './EmptyFeed';
import { FeedIntro } from './FeedIntro';
import { FeedRow, FeedRowSkeleton } from './FeedRow';

const SEGMENTS = [
  { value: 'coming_soon', label: 'Coming Soon' },
  { value: 'newly_released', label: 'Newly Released' },
] as const;

export function FeedPage() {
  const query = api.useGetFeedQuery();
  const feed = useStoreSelector(selectFeed);
  const sort = useStoreSelector(selectFilmSort);

  const [segment, setSegment] = useState<keyof Feed>('coming_soon');
  const [undatedFilms, films] = partition(
    feed[segment],
    film => sort === 'theatrical' && !getListedRelease(film),
  );

  return (
    <>
      <TabHeader title="Feed" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <List>
        <FeedIntro />
        <SegmentedControl
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
          trailing={<SortButton />}
        />
        {!query.data && (
          <QueryFallback query={query} skeleton={<FeedRowSkeleton />} />
        )}
        {query.data && feed[segment].length === 0 && (
          <EmptyFeed segment={segment} />
        )}
        {films.map(film => (
          <FeedRow key={film.id} film={film} />
        ))}
        {undatedFilms.length > 0 && <SectionTitle title={UNDATED_LABEL} />}
        {undatedFilms.map(film => (
          <FeedRow key={film.id} film={film} />
        ))}
      </List>
    </>
  );
}
