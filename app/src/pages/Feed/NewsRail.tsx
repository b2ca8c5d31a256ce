import { compareText, type FeedNews } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { Poster } from '@/components/Poster';
import { Rail } from '@/components/Rail';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { maxFontScale } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useStoreSelector } from '@/hooks/useStore';
import { selectFeed } from '@/store/selectors';

const MAX_FILM_COUNT = 10;

const NEWS_TAGS: Record<FeedNews['kind'], string> = {
  added: 'Just added',
  announced: 'Announced',
  moved: 'Moved',
  on_sale: 'On sale',
};

const selectNews = createSelector([selectFeed], feed =>
  [...feed.coming_soon, ...feed.newly_released]
    .flatMap(film => (film.news ? { film, ...film.news } : []))
    .sort((a, b) => compareText(b.at, a.at))
    .slice(0, MAX_FILM_COUNT),
);

/** The feed's films that have news, newest first. */
export function NewsRail() {
  const news = useStoreSelector(selectNews);
  const openTarget = useOpenTarget();
  if (news.length === 0) return null;

  return (
    <>
      <SectionTitle title="New for you" />
      <Rail>
        {news.map(({ film, kind }) => (
          <Touchable
            key={film.id}
            aria-label={`${NEWS_TAGS[kind]}: ${film.title}`}
            onPress={() => openTarget('film', film.id)}
            style={styles.item}
          >
            <Poster
              title={film.title}
              url={film.poster_thumbnail_url}
              tag={NEWS_TAGS[kind]}
            />
            <Text
              variant="tag"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {film.title}
            </Text>
          </Touchable>
        ))}
      </Rail>
    </>
  );
}

const styles = StyleSheet.create({
  item: { width: 92, gap: 6 },
});
