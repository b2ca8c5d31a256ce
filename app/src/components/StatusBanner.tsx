import { type DateLocale, formatTime } from '@forereel/core';
import { useIsFocused } from '@react-navigation/native';
import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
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
import { DetailRow, type DetailRowProps } from './DetailRow';
import { TextButton } from './TextButton';

function formatFetchTime(fetchedAt: number, locale: DateLocale) {
  const date = dayjs(fetchedAt).format('YYYY-MM-DD');
  const time = dayjs(fetchedAt).format('HH:mm');
  return date === locale.today
    ? formatTime(time, locale.country)
    : formatLocalTime({ date, time }, locale);
}

function Banner(props: DetailRowProps) {
  // Every mounted page has a banner, and only the visible one may speak.
  useAnnouncement(useIsFocused() ? props.label : null);
  return (
    <Card role="status" style={styles.banner}>
      <DetailRow color="gold" {...props} />
    </Card>
  );
}

/** Says why a page shows cached data: the session has ended, the device is offline or the server fails. */
export function StatusBanner({ fetchedAt }: { fetchedAt: number | undefined }) {
  const dispatch = useStoreDispatch();
  const locale = useDateLocale();
  const isOffline = useStoreSelector(selectIsOffline);
  const hasFailedQuery = useStoreSelector(selectHasFailedQuery);
  const isSessionExpired = useStoreSelector(selectIsSessionExpired);

  if (isSessionExpired) {
    return (
      <Banner icon="lock-closed" label="Signed out – showing saved data">
        <TextButton
          label="Sign in"
          onPress={() => dispatch(cacheBrowsingChanged(false))}
        />
      </Banner>
    );
  }
  if (!(isOffline || hasFailedQuery) || fetchedAt === undefined) return null;
  return (
    <Banner
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      label={`${isOffline ? 'Offline' : 'Can’t refresh'} – last updated ${formatFetchTime(fetchedAt, locale)}`}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.sm },
});
