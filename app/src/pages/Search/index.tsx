import {
  MIN_QUERY_LENGTH,
  type SearchGroup,
  searchQuerySchema,
} from '@forereel/core';
import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import tw from 'twrnc';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { SearchField } from '@/components/SearchField';
import { SEARCH_PLACEHOLDER } from '@/components/searchPill';
import { TabHeader } from '@/components/TabHeader';
import type { TabParams } from '@/constants/routes';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/slices/device';
import { searchRecorded } from '@/store/slices/settings';
import { syncWithServer } from '@/store/sync';
import { Results } from './Results';
import { Suggestions } from './Suggestions';

const DEBOUNCE_MS = 300;

const GROUP_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'people', label: 'People' },
  { value: 'studios', label: 'Studios' },
  { value: 'films', label: 'Films' },
] as const;

/** Trims `text`, but keeps the space that makes one character a query, as for the film X. */
function toQuery(text: string) {
  return text.trim().padEnd(Math.min(text.length, MIN_QUERY_LENGTH));
}

export function SearchPage() {
  const route = useRoute<RouteProp<TabParams, 'Search'>>();
  const navigation = useNavigation<NavigationProp<TabParams, 'Search'>>();
  const dispatch = useStoreDispatch();
  const isOffline = useStoreSelector(selectIsOffline);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [group, setGroup] = useState<SearchGroup>();
  const query = useDebouncedValue(toQuery(text), DEBOUNCE_MS);
  const hasQuery = [text, query].every(
    q => searchQuerySchema.safeParse({ q }).success,
  );

  const recordSearch = useCallback(() => {
    if (hasQuery) dispatch(searchRecorded(query));
  }, [hasQuery, query, dispatch]);

  function changeText(newText: string) {
    setText(newText);
    if (newText.trim() === '') setGroup(undefined);
  }

  function clearSearch() {
    recordSearch();
    changeText('');
    inputRef.current?.focus();
  }

  useEffect(
    () => navigation.addListener('blur', recordSearch),
    [navigation, recordSearch],
  );

  useEffect(() => {
    if (!route.params?.focus) return;
    inputRef.current?.focus();
    navigation.setParams({ focus: undefined });
  }, [route.params?.focus, navigation]);

  return (
    <>
      <TabHeader title="Search" />
      <View style={tw`gap-2 pb-1`}>
        <SearchField
          ref={inputRef}
          label="Search people, studios and films"
          placeholder={SEARCH_PLACEHOLDER}
          value={text}
          onChangeText={changeText}
          onSubmit={recordSearch}
          onClear={clearSearch}
        />
        {hasQuery && !isOffline && (
          <FilterChips
            options={GROUP_OPTIONS}
            value={group}
            onChange={setGroup}
          />
        )}
      </View>
      {isOffline && (
        <EmptyState
          isError
          icon="cloud-offline-outline"
          title="Search needs a connection"
          message="Your feed, calendar and library still work offline."
          action={{ label: 'Retry', onPress: () => dispatch(syncWithServer()) }}
        />
      )}
      {!isOffline && hasQuery && (
        <Results
          key={group}
          query={query}
          group={group}
          onSelectGroup={setGroup}
          onClear={clearSearch}
        />
      )}
      {!isOffline && !hasQuery && <Suggestions onSelectRecent={setText} />}
    </>
  );
}
