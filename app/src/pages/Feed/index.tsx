import { useEffect, useRef, useState } from 'react';
import { List, type ListRef } from '@/components/List';
import { QueryFallback } from '@/components/QueryFallback';
import { StatusBanner } from '@/components/StatusBanner';
import { TabHeader } from '@/components/TabHeader';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { api } from '@/store/api';
import { selectFeed, selectFilmSort } from '@/store/selectors';
import { EmptyFeed } from './EmptyFeed';
import { FeedHeading } from './FeedHeading';
import { FeedIntro } from './FeedIntro';
import { FeedRow, FeedRowSkeleton } from './FeedRow';
import { type FeedSegment, FeedSegments } from './FeedSegments';
import { groupFeed } from './groups';

const SEGMENTS_ROW_INDEX = 1;

export function FeedPage() {
  const query = api.useGetFeedQuery();
  const feed = useStoreSelector(selectFeed);
  const sort = useStoreSelector(selectFilmSort);
  const locale = useDateLocale();
  const [segment, setSegment] = useState<FeedSegment>('coming_soon');
  const listRef = useRef<ListRef>(null);
  const scrollOffset = useRef(0);

  // Another segment or order starts at its first row, under the segments.
  useEffect(() => {
    if (scrollOffset.current === 0) return;
    const segmentsOffset =
      listRef.current?.getLayout(SEGMENTS_ROW_INDEX)?.y ?? 0;
    listRef.current?.scrollToOffset({
      offset: Math.min(scrollOffset.current, segmentsOffset),
      animated: false,
    });
  }, [segment, sort]);

  return (
    <>
      <TabHeader title="Feed" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <List
        ref={listRef}
        stickyComponent={FeedSegments}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
      >
        <FeedIntro />
        <FeedSegments value={segment} onChange={setSegment} />
        {!query.data && (
          <QueryFallback query={query} skeleton={<FeedRowSkeleton />} />
        )}
        {query.data && feed[segment].length === 0 && (
          <EmptyFeed segment={segment} />
        )}
        {groupFeed(feed[segment], sort, locale).flatMap(
          ({ heading, films }) => [
            heading && (
              <FeedHeading key={`heading ${heading}`} title={heading} />
            ),
            ...films.map(film => <FeedRow key={film.id} film={film} />),
          ],
        )}
      </List>
    </>
  );
}
