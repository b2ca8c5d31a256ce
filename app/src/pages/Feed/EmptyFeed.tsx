import { type Feed, NEWLY_RELEASED_DAYS } from '@forereel/core';
import { EmptyState } from '@/components/EmptyState';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { selectFollowCounts } from '@/store/selectors';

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

export function EmptyFeed({ segment }: { segment: keyof Feed }) {
  const openSearch = useOpenSearch();
  const hasFollows = useStoreSelector(
    state => selectFollowCounts(state).follows > 0,
  );
  return (
    <EmptyState
      icon="film-outline"
      {...TEXTS[hasFollows ? segment : 'no_follows']}
      action={{ label: 'Search', onPress: openSearch }}
    />
  );
}
