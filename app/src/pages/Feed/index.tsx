import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { selectIsPreviewActive } from '@/store/slices/feedPreview';
import { filmSortChanged } from '@/store/slices/settings';
import { EmptyFeed } from './EmptyFeed';
import { FeedHeading } from './FeedHeading';
import { FeedList } from './FeedList';
import { FeedRow, FeedRowSkeleton } from './FeedRow';
import type { FeedSegment } from './FeedSegments';
import { groupFeed } from './groups';

/** Apart from the query, so that a refetch which changes no film draws no row. */
const FeedContent = memo(function FeedContent({
  fallback,
}: {
  fallback: ReactElement | null;
}) {
  const dispatch = useStoreDispatch();
  const feed = useStoreSelector(selectFeed);
  const sort = useStoreSelector(selectFilmSort);
  const locale = useDateLocale();
  const [segment, setSegment] = useState<FeedSegment>('coming_soon');

  return (
    <FeedList
      segment={segment}
      sort={sort}
      onSegmentChange={setSegment}
      onSortChange={value => dispatch(filmSortChanged(value))}
    >
      {fallback}
      {!fallback && feed[segment].length === 0 && (
        <EmptyFeed segment={segment} />
      )}
      {groupFeed(feed[segment], sort, locale).flatMap(({ heading, films }) => [
        heading && <FeedHeading key={`heading ${heading}`} title={heading} />,
        ...films.map(film => <FeedRow key={film.id} film={film} />),
      ])}
    </FeedList>
  );
});

export function FeedPage() {
  const isPreview = useStoreSelector(selectIsPreviewActive);
  const query = api.useGetFeedQuery(undefined, { skip: isPreview });
  const hasFeed = isPreview || query.data !== undefined;

  return (
    <View
      // Flattening at the preview's end would move the list to another native parent.
      collapsable={false}
      // A write must not be queued before the stored outbox is loaded.
      style={[styles.page, isPreview && styles.inert]}
    >
      <TabHeader title="Feed" />
      <StatusBanner fetchedAt={query.data?.fetched_at} />
      <FeedContent
        fallback={
          hasFeed ? null : (
            <QueryFallback query={query} skeleton={<FeedRowSkeleton />} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
