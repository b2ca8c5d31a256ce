import type { FilmSummary } from '@forereel/core';
import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import {
  layout,
  maxFontScale,
  palette,
  radius,
  space,
} from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useDateLocale } from '@/hooks/useStore';
import type { FilmFlag } from '@/hooks/useFilmFlag';
import { createFilmFollow } from '@/store/writes';
import { formatCountdownTag, formatShortRelease } from '@/text/films';
import { FilmFlagButton } from './FilmFlagButton';
import { FollowPill } from './FollowRow';
import { Poster } from './Poster';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLUMN_COUNT = 2;

interface CardOptions<Film> {
  /** Defaults to the release date. */
  formatCaption?(film: Film): string;
  /** Adds the button that toggles this flag. */
  flag?: FilmFlag;
  /** Adds a follow toggle. */
  canFollow?: boolean;
}

function PosterCard<Film extends FilmSummary>({
  film,
  formatCaption,
  flag,
  canFollow,
}: CardOptions<Film> & { film: Film }) {
  const locale = useDateLocale();
  const openTarget = useOpenTarget();
  const caption = formatCaption?.(film) ?? formatShortRelease(film, locale);
  const tag =
    formatCountdownTag(film, locale.today) ??
    (film.tickets_on_sale ? 'Tickets' : null);
  return (
    <View style={styles.card}>
      <Touchable onPress={() => openTarget('film', film.id)} style={tw`grow`}>
        <Poster
          title={film.title}
          url={film.poster_url}
          thumbnailUrl={film.poster_thumbnail_url}
          tag={tag}
          rating={film.rating_avg}
          style={styles.poster}
        />
        <View style={[styles.text, flag && styles.textBesideButton]}>
          <Text
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {film.title}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={3}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {caption}
          </Text>
        </View>
      </Touchable>
      {canFollow && (
        <View style={tw`px-2 pb-1`}>
          <FollowPill target={createFilmFollow(film)} isQuiet />
        </View>
      )}
      {flag && <FilmFlagButton film={film} flag={flag} style={styles.button} />}
    </View>
  );
}

function PosterRow<Film extends FilmSummary>({
  films,
  ...options
}: CardOptions<Film> & { films: Film[] }) {
  return (
    <View style={styles.row}>
      {films.map((film, columnIndex) => (
        <PosterCard key={columnIndex} film={film} {...options} />
      ))}
      {films.length < COLUMN_COUNT && <View style={tw`flex-1`} />}
    </View>
  );
}

/** Returns the rows of a two-column grid, for use as children of a List. */
export function renderPosterRows<Film extends FilmSummary>(
  films: Film[],
  options: CardOptions<Film> = {},
) {
  return chunk(films, COLUMN_COUNT).map(row => (
    <PosterRow key={row[0]?.id} films={row} {...options} />
  ));
}

export function PosterGridSkeleton({ rowCount = 2 }) {
  return (
    <Skeleton count={rowCount}>
      <View style={tw`flex-row gap-3`}>
        <SkeletonBlock flex={1} aspectRatio={layout.posterAspectRatio} />
        <SkeletonBlock flex={1} aspectRatio={layout.posterAspectRatio} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.poster,
    backgroundColor: palette.card,
  },
  poster: { width: '100%', borderRadius: 0 },
  text: { gap: 2, paddingHorizontal: 10, paddingVertical: space.sm },
  textBesideButton: { paddingRight: layout.touchTarget - space.xs },
  button: { position: 'absolute', right: 0, bottom: space.xs },
});
