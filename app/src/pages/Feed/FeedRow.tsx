import type { FeedItem } from '@forereel/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilmFlagButton } from '@/components/FilmFlagButton';
import { IconLabel } from '@/components/IconLabel';
import { getFallbackGradient } from '@/components/Picture';
import { Poster } from '@/components/Poster';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  applyOpacity,
  layout,
  palette,
  radius,
  space,
} from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectFilmSort } from '@/store/selectors';
import { formatDigitalRelease, formatReleaseLine } from '@/text/films';

const POSTER_WIDTH = 84;
const ROW_HEIGHT = POSTER_WIDTH / layout.posterAspectRatio;

export const FeedRow = memo(function FeedRow({ film }: { film: FeedItem }) {
  const locale = useDateLocale();
  const openTarget = useOpenTarget();
  const isDigitalSort = useStoreSelector(selectFilmSort) === 'digital';
  // Without a cinema date, a local digital date is the listed one and is already shown.
  const hasBothDates =
    film.digital_date !== null && film.theatrical_date !== null;
  const hasDigitalLine = hasBothDates && (isDigitalSort || film.is_us_fallback);
  const tint = film.poster_color ?? getFallbackGradient(film.title)[0];

  return (
    <LinearGradient
      testID="feed-row"
      colors={[applyOpacity(tint, 0.28), applyOpacity(tint, 0)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0 }}
      style={styles.card}
    >
      <Touchable
        onPress={() => openTarget('film', film.id)}
        style={styles.film}
      >
        <Poster
          title={film.title}
          url={film.poster_thumbnail_url}
          tag={film.tickets_on_sale ? 'Tickets' : null}
          style={styles.poster}
        />
        <View style={styles.lines}>
          <Text variant="rowTitle" numberOfLines={2}>
            {film.title}
          </Text>
          <Text color="secondary">{formatReleaseLine(film, locale)}</Text>
          {hasDigitalLine && (
            <IconLabel
              icon="tv"
              color="digital"
              label={formatDigitalRelease(film, locale)}
            />
          )}
          <Text variant="caption" style={styles.reason}>
            {film.reason}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <FilmFlagButton film={film} flag="saved" />
        <FilmFlagButton film={film} flag="hidden" />
      </View>
    </LinearGradient>
  );
});

export function FeedRowSkeleton() {
  return (
    <Skeleton count={4}>
      <View style={styles.skeletonRow}>
        <SkeletonBlock width={POSTER_WIDTH} height={ROW_HEIGHT} />
        <View style={[styles.lines, { gap: space.sm }]}>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock width="85%" height={24} />
        </View>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: space.xs,
    marginHorizontal: space.lg,
    marginBottom: 10,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  film: { flex: 1, flexDirection: 'row', gap: space.md },
  // The poster stretches with the row when large text makes it taller.
  poster: {
    width: POSTER_WIDTH,
    minHeight: ROW_HEIGHT,
    aspectRatio: 'auto',
    borderRadius: 0,
  },
  lines: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  reason: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    backgroundColor: palette.fill,
  },
  actions: { justifyContent: 'center' },
  skeletonRow: { flexDirection: 'row', gap: space.md },
});
