import { useState } from 'react';
import { QueryFallback } from '@/components/QueryFallback';
import { StatusBanner } from '@/components/StatusBanner';
import { TabHeader } from '@/components/TabHeader';
import {
  useDateLocale,
  useStoreDispatch,
  useStoreSelector,
} from '@/hooks/useStore';
import { api } from '@/store/api';
import { selectFeed, selectFilmSort } from '@/store/selectors';
import { filmSortChanged } from '@/store/slices/settings';
import { EmptyFeed } from './EmptyFeed';
import { FeedHeading } from './FeedHeading';
import { FeedList } from './FeedList';
import { FeedRow, FeedRowSkeleton } from './FeedRow';
import type { FeedSegment } from './FeedSegments';
import { groupFeed } from './groups';

export function FeedPage() {
  const dispatch = useStoreDispatch();
  const query = api.useGetFeedQuery();
  const feed = useStoreSelector(selectFeed);
  const sort = useStoreSelector(selectFilmSort);
  const locale = useDateLocale();
  const [segment, setSegment] = useState<FeedSegment>('coming_soon');

  return (
    <>
      <TabHeader title="Feed" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <FeedList
        segment={segment}
        sort={sort}
        onSegmentChange={setSegment}
        onSortChange={value => dispatch(filmSortChanged(value))}
      >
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
      </FeedList>
    </>
  );
}
