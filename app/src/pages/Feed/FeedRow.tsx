import type { FeedItem } from '@forereel/core';
import { LinearGradient } from 'expo-linear-gradient';
import isEqual from 'lodash/isEqual';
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
  maxFontScale,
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

/** Compares films by value, since the preview and the stored feed each hold their own copy. */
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
        <Text
          variant="rowTitle"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScale.heading}
        >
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
      </Touchable>
      <FilmFlagButton film={film} flag="saved" style={styles.upperButton} />
      <FilmFlagButton film={film} flag="hidden" style={styles.lowerButton} />
    </LinearGradient>
  );
}, isEqual);

export function FeedRowSkeleton() {
  return (
    <Skeleton count={4}>
      <View style={styles.skeletonRow}>
        <SkeletonBlock width={POSTER_WIDTH} height={ROW_HEIGHT} />
        <View style={styles.skeletonLines}>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock width="85%" height={24} />
        </View>
      </View>
    </Skeleton>
  );
}

// A row is laid out again each time that it is recycled, so it has no wrapper views and no clipping.
const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: 10,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  film: {
    justifyContent: 'center',
    gap: 2,
    minHeight: ROW_HEIGHT,
    marginRight: layout.touchTarget + space.xs,
    paddingVertical: space.sm,
    paddingLeft: POSTER_WIDTH + space.md,
  },
  // The poster stretches with the row when large text makes it taller.
  poster: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: POSTER_WIDTH,
    aspectRatio: 'auto',
    borderRadius: 0,
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
  },
  reason: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    backgroundColor: palette.fill,
  },
  upperButton: { position: 'absolute', right: 0, bottom: '50%' },
  lowerButton: { position: 'absolute', right: 0, top: '50%' },
  skeletonRow: { flexDirection: 'row', gap: space.md },
  skeletonLines: { flex: 1, justifyContent: 'center', gap: space.sm },
});
