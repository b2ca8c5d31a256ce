import { type FeedItem, getListedRelease } from '@forereel/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { FilmFlagButton } from '@/components/FilmFlagButton';
import { IconLabel } from '@/components/IconLabel';
import { getFallbackGradient } from '@/components/Picture';
import { Poster } from '@/components/Poster';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { applyOpacity, layout, palette, space } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectFilmSort } from '@/store/selectors';
import { formatDigitalRelease, formatReleaseLine } from '@/text/films';

const POSTER_WIDTH = 92;
const ROW_HEIGHT = POSTER_WIDTH / layout.posterAspectRatio;

export const FeedRow = memo(function FeedRow({ film }: { film: FeedItem }) {
  const locale = useDateLocale();
  const openTarget = useOpenTarget();
  const isDigitalSort = useStoreSelector(selectFilmSort) === 'digital';
  const hasDigitalLine =
    isDigitalSort && getListedRelease(film)?.type !== 'digital';
  const tint = film.poster_color ?? getFallbackGradient(film.title)[0];

  return (
    <Card testID="feed-row" style={styles.card}>
      <LinearGradient
        colors={[applyOpacity(tint, 0.28), applyOpacity(tint, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        onPress={() => openTarget('film', film.id)}
        style={tw`flex-1 flex-row gap-3`}
      >
        <Poster
          title={film.title}
          url={film.poster_thumbnail_url}
          tag={film.tickets_on_sale ? 'Tickets' : null}
          style={styles.poster}
        />
        <View style={tw`flex-1 justify-center gap-0.5 py-2`}>
          <Text variant="rowTitle" numberOfLines={2}>
            {film.title}
          </Text>
          <Text color="secondary">{formatReleaseLine(film, locale)}</Text>
          {hasDigitalLine && (
            <IconLabel
              icon="tv"
              color={film.digital_date ? 'digital' : 'secondary'}
              label={formatDigitalRelease(film, locale)}
            />
          )}
          <View style={styles.reason}>
            <Text variant="caption">{film.reason}</Text>
          </View>
        </View>
      </Touchable>
      <View style={tw`justify-center px-0.5`}>
        <FilmFlagButton film={film} flag="saved" />
        <FilmFlagButton film={film} flag="hidden" />
      </View>
    </Card>
  );
});

export function FeedRowSkeleton() {
  return (
    <Skeleton count={4}>
      <View style={tw`flex-row items-center gap-3`}>
        <SkeletonBlock width={POSTER_WIDTH} height={ROW_HEIGHT} />
        <View style={tw`flex-1 gap-2`}>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock width="85%" height={24} />
        </View>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: 10 },
  // The poster stretches with the row when large text makes it taller.
  poster: {
    width: POSTER_WIDTH,
    minHeight: ROW_HEIGHT,
    aspectRatio: 'auto',
    borderRadius: 0,
  },
  reason: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    backgroundColor: palette.fill,
  },
});
