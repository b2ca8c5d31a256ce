import { EmptyState } from '@/components/EmptyState';
import { useOpenSearch } from '@/hooks/useOpenSearch';

export function NoMatches({ query }: { query: string }) {
  const openSearch = useOpenSearch();
  return (
    <EmptyState
      icon="search"
      title={`Nothing here matches “${query.trim()}”`}
      action={{ label: 'Search all of Forereel', onPress: openSearch }}
    />
  );
}
