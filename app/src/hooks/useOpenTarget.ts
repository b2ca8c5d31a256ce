import type { TargetType } from '@forereel/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const ROUTE_NAMES = {
  film: 'Film',
  person: 'Person',
  studio: 'Studio',
} as const;

/** Pushes rather than navigates, so that Back retraces a chain of films and people. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    (targetType: TargetType, id: string) =>
      navigation.dispatch(StackActions.push(ROUTE_NAMES[targetType], { id })),
    [navigation],
  );
}
