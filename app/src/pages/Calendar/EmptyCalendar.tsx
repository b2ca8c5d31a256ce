import type { CalendarEntryType } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/EmptyState';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { selectIsPro } from '@/store/selectors';

export function EmptyCalendar({
  type,
}: {
  type: CalendarEntryType | undefined;
}) {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const isPro = useStoreSelector(selectIsPro);

  return type === 'digital' && !isPro ? (
    <EmptyState
      icon="tv-outline"
      title="Digital dates come with Pro"
      message="See when your films can be watched at home, and get an alert on the day."
      action={{
        label: 'See Forereel Pro',
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="No upcoming dates yet"
      message="Openings, ticket sales and re-releases from your follows line up here."
      action={{ label: 'Find people to follow', onPress: openSearch }}
    />
  );
}
