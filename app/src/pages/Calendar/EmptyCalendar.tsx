import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/EmptyState';
import { useOpenSearch } from '@/hooks/useOpenSearch';
import { useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { selectIsPro } from '@/store/selectors';
import type { CalendarFilter } from './filters';

const TEXTS: Record<CalendarFilter, { title: string; message: string }> = {
  all: {
    title: 'No upcoming dates yet',
    message:
      'Openings, ticket sales and re-releases from your follows line up here.',
  },
  cinemas: {
    title: 'No cinema dates yet',
    message: 'Openings and festival premieres of your films line up here.',
  },
  tickets: {
    title: 'No ticket sales coming up',
    message: 'A sale appears here as soon as a cinema says when it opens.',
  },
  rereleases: {
    title: 'No re-releases coming up',
    message: 'When one of your films returns to cinemas, it appears here.',
  },
  digital: {
    title: 'No digital dates yet',
    message: 'The days when your films can be watched at home line up here.',
  },
};

export function EmptyCalendar({ filter }: { filter: CalendarFilter }) {
  const { billing } = useServices();
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const isPro = useStoreSelector(selectIsPro);

  return filter === 'digital' && !isPro ? (
    <EmptyState
      icon="tv-outline"
      title="Digital dates come with Pro"
      message="See when your films can be watched at home, and get an alert on the day."
      action={
        billing && {
          label: 'See Forereel Pro',
          onPress: () => navigation.navigate('Paywall'),
        }
      }
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      {...TEXTS[filter]}
      action={{ label: 'Find people to follow', onPress: openSearch }}
    />
  );
}
