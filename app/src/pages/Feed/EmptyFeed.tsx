import { NEWLY_RELEASED_DAYS } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FollowRowSkeleton } from '@/components/FollowRow';
import { renderPersonRow } from '@/components/profileRows';
import { SectionTitle } from '@/components/SectionTitle';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { useSuggestions } from '@/hooks/useSuggestions';
import { selectFollowsByKey } from '@/store/selectors';
import type { FeedSegment } from './FeedSegments';

const SUGGESTION_COUNT = 4;

const TEXTS = {
  no_follows: {
    title: 'Follow someone to build your feed',
    message:
      'Pick actors, directors and studios, and their next films appear here.',
  },
  coming_soon: {
    title: 'Nothing coming up yet',
    message:
      'Films from your follows appear here as soon as they are announced.',
  },
  newly_released: {
    title: 'No new releases',
    message: `None of your films came out in the last ${NEWLY_RELEASED_DAYS} days.`,
  },
};

export function EmptyFeed({ segment }: { segment: FeedSegment }) {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const follows = useStoreSelector(selectFollowsByKey);
  const { data, isLoading } = useSuggestions();
  const people = data?.people.slice(0, SUGGESTION_COUNT) ?? [];
  // Following a suggestion keeps the text, since another one would move the rows.
  const hasFollows = [...follows.values()].some(
    follow => !people.some(person => person.id === follow.target_id),
  );
  return (
    <>
      <EmptyState
        isCompact
        icon="film-outline"
        {...TEXTS[hasFollows ? segment : 'no_follows']}
        action={{ label: 'Search', onPress: openSearch }}
      >
        <Button
          variant="text"
          icon="download-outline"
          label="Import your watchlist"
          onPress={() => navigation.navigate('ListImport')}
        />
      </EmptyState>
      {(isLoading || people.length > 0) && (
        <SectionTitle title="People to follow" />
      )}
      {isLoading && <FollowRowSkeleton count={SUGGESTION_COUNT} />}
      {people.map(renderPersonRow)}
    </>
  );
}
