import type { ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { ErrorText } from './ErrorText';
import { Pill } from './Pill';

export interface Pagination {
  /** The result of an infinite query hook. */
  query: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage(): unknown;
  };
  skeleton: ReactNode;
}

export function NextPageFooter({ query, skeleton }: Pagination) {
  if (query.isFetchingNextPage) return skeleton;
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={tw`items-center gap-1 p-4`}>
      <ErrorText>The rest did not load.</ErrorText>
      <Pill
        icon="refresh"
        label="Retry"
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}
