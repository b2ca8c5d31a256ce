import { useMemo } from 'react';
import { api } from '@/store/api';
import { markAlertsRead, selectReadSelections } from '@/store/selectors';
import { selectIsPreviewActive } from '@/store/slices/feedPreview';
import { useStoreSelector } from './useStore';

/** The inbox, with the alerts that this phone has read marked at once. */
export function useAlerts() {
  const isDenied = useStoreSelector(
    state => state.device.permission === 'denied',
  );
  const selections = useStoreSelector(selectReadSelections);
  const query = api.useGetAlertsInfiniteQuery(
    { countdowns: !isDenied },
    { skip: useStoreSelector(selectIsPreviewActive) },
  );
  const data = useMemo(
    () => query.data && { pages: markAlertsRead(query.data.pages, selections) },
    [query.data, selections],
  );
  return { ...query, data };
}
