import type { SearchGroup } from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { EmptyState } from '@/components/EmptyState';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { PosterGridSkeleton } from '@/components/PosterGrid';
import { QueryFallback } from '@/components/QueryFallback';
import { Spinner } from '@/components/Spinner';
import { space } from '@/constants/theme';
import { searchApi } from '@/store/searchApi';
import { ResultList } from './ResultList';

interface Props {
  query: string;
  group: SearchGroup | undefined;
  onSelectGroup(group: SearchGroup | undefined): void;
  onClear(): void;
}

export function Results({ query, group, onSelectGroup, onClear }: Props) {
  // `data` holds the previous query's results until the current query's arrive.
  const search = searchApi.useSearchCatalogueInfiniteQuery({ q: query, group });
  const pages = search.data?.pages ?? [];
  const top = pages[0]?.top;
  const isOutdated = !search.currentData;
  const skeleton =
    group === 'films' ? (
      <PosterGridSkeleton rowCount={1} />
    ) : (
      <FollowRowSkeleton count={4} />
    );

  if (isOutdated && (!top || search.isError)) {
    return <QueryFallback query={search} skeleton={skeleton} />;
  }
  if (!top) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No ${group ?? 'results'} for “${query.trim()}”`}
        message="Try another spelling, or just part of the name."
        action={
          group
            ? {
                label: 'Search everything',
                onPress: () => onSelectGroup(undefined),
              }
            : { label: 'Start over', onPress: onClear }
        }
      />
    );
  }
  return (
    <View style={tw`flex-1`}>
      <View
        aria-hidden={isOutdated}
        style={[tw`flex-1`, isOutdated && styles.outdated]}
      >
        <ResultList
          // The key returns the list to its top when other results replace these.
          key={top.target_id}
          pages={pages}
          isPreview={!group}
          pagination={group && { query: search, skeleton }}
          onSelectGroup={onSelectGroup}
        />
      </View>
      {isOutdated && (
        // The overlay takes the touches that would reach the previous query's rows.
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Spinner color="text" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.35 },
  overlay: { alignItems: 'center', paddingTop: space.lg },
});
