import { type FilmDetail, formatCount, joinLabels } from '@forereel/core';
import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import tw from 'twrnc';
import { Icon } from '@/components/Icon';
import { Poster } from '@/components/Poster';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { layout, palette, radius, space, typography } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useDateLocale } from '@/hooks/useStore';
import { formatCountdownTag, formatRuntime } from '@/text/films';
import { fitTitleFontSize } from '@/text/placeholders';
import { Directors } from './Directors';

const POSTER_WIDTH = '37%';
// The share of the page that the margins and the poster leave.
const TITLE_WIDTH_RATIO = 0.52;
const MIN_TITLE_FONT_SIZE = 16;

/** Shrinks a long title, or one with a long word, to fit beside the poster. */
function useTitleFontSize(title: string) {
  const pageWidth = Math.min(
    useWindowDimensions().width,
    layout.maxContentWidth,
  );
  return clamp(
    fitTitleFontSize(title, pageWidth * TITLE_WIDTH_RATIO) ?? 0,
    MIN_TITLE_FONT_SIZE,
    typography.pageTitle.fontSize,
  );
}

export function FilmHero({ film }: { film: FilmDetail }) {
  const { today } = useDateLocale();
  const titleFontSize = useTitleFontSize(film.title);
  const isStacked = useIsTextLarge();
  const facts = joinLabels(
    film.year,
    film.runtime_min && formatRuntime(film.runtime_min),
  );

  return (
    <View style={[tw`gap-4 px-4 pb-4`, !isStacked && tw`flex-row items-end`]}>
      <Poster
        title={film.title}
        url={film.poster_url}
        thumbnailUrl={film.poster_thumbnail_url}
        tag={formatCountdownTag(film, today)}
        style={styles.poster}
      />
      <View style={[tw`gap-1`, !isStacked && tw`flex-1`]}>
        <Text
          role="heading"
          variant="pageTitle"
          maxFontSizeMultiplier={1.4}
          style={{ fontSize: titleFontSize, lineHeight: titleFontSize * 1.2 }}
        >
          {film.title}
        </Text>
        {film.original_title !== null && film.original_title !== film.title && (
          <Text color="secondary">{film.original_title}</Text>
        )}
        <Directors film={film} />
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          {film.certification !== null && (
            <Text
              variant="tag"
              accessibilityHint="Age rating"
              style={styles.certification}
            >
              {film.certification}
            </Text>
          )}
          <Text color="secondary">{facts}</Text>
        </View>
        {film.genres.length > 0 && (
          <Text color="secondary" numberOfLines={2}>
            {film.genres.join(', ')}
          </Text>
        )}
        {film.rating_avg !== null && (
          <View style={tw`flex-row flex-wrap items-center gap-1`}>
            <Icon name="star" size={14} color="gold" />
            <Text variant="label" color="gold">
              {film.rating_avg.toFixed(1)}
            </Text>
            {film.rating_votes !== null && (
              <Text variant="caption" color="secondary">
                {formatCount(film.rating_votes, 'vote')}
              </Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

export function FilmSkeleton() {
  return (
    <Skeleton>
      <View style={tw`flex-row items-end gap-4`}>
        <SkeletonBlock
          width={POSTER_WIDTH}
          aspectRatio={layout.posterAspectRatio}
        />
        <View style={tw`flex-1 gap-3`}>
          <SkeletonBlock width="85%" height={24} />
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="40%" height={34} />
        </View>
      </View>
      <SkeletonBlock height={132} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="70%" height={14} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  poster: { width: POSTER_WIDTH },
  certification: {
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: palette.muted,
    borderRadius: radius.tag,
  },
});
