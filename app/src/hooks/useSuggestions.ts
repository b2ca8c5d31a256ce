import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { searchApi } from '@/store/searchApi';
import { useDateLocale } from './useStore';

/** Suggestions are refetched when their screen is left, so that rows never move under the thumb. */
export function useSuggestions() {
  const navigation = useNavigation();
  const query = searchApi.useGetSuggestionsQuery({
    screen: useRoute().name,
    ...useDateLocale(),
  });
  const { refetch } = query;
  useEffect(
    () => navigation.addListener('blur', () => refetch()),
    [navigation, refetch],
  );
  return query;
}
