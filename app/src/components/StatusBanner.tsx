import { formatTime } from '@forereel/core';
import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import {
  useDateLocale,
  useStoreDispatch,
  useStoreSelector,
} from '@/hooks/useStore';
import { selectHasFailedQuery } from '@/store/selectors';
import { selectIsOffline } from '@/store/slices/device';
import {
  cacheBrowsingChanged,
  selectIsSessionExpired,
} from '@/store/slices/session';
import { formatLocalTime } from '@/text/films';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { TextButton } from './TextButton';

/** Says why a page shows cached data: the session has ended, the device is offline or the server fails. */
export function StatusBanner({ fetchedAt }: { fetchedAt: number | undefined }) {
  const dispatch = useStoreDispatch();
  const locale = useDateLocale();
  const isOffline = useStoreSelector(selectIsOffline);
  const hasFailedQuery = useStoreSelector(selectHasFailedQuery);
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);

  if (isSessionExpired) {
    return (
      <Card role="status" style={styles.banner}>
        <DetailRow
          icon="lock-closed"
          color="gold"
          label="Signed out – showing saved data"
        >
          <TextButton
            label="Sign in"
            onPress={() => dispatch(cacheBrowsingChanged(false))}
          />
        </DetailRow>
      </Card>
    );
  }
  if (!(isOffline || hasFailedQuery) || fetchedAt === undefined) return null;

  const date = dayjs(fetchedAt).format('YYYY-MM-DD');
  const time = dayjs(fetchedAt).format('HH:mm');
  const updatedAt =
    date === locale.today
      ? formatTime(time, locale.country)
      : formatLocalTime({ date, time }, locale);
  return (
    <Card role="status" style={styles.banner}>
      <DetailRow
        icon={isOffline ? 'cloud-offline' : 'alert-circle'}
        color="gold"
        label={`${isOffline ? 'Offline' : 'Can’t refresh'} – last updated ${updatedAt}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.sm },
});
