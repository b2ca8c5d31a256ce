import { compareText, type FeedNews } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { Rail } from '@/components/Rail';
import { RailPoster } from '@/components/RailPoster';
import { SectionTitle } from '@/components/SectionTitle';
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
  if (news.length === 0) return null;

  return (
    <>
      <SectionTitle title="New for you" />
      <Rail>
        {news.map(({ film, kind }) => (
          <RailPoster
            key={film.id}
            film={film}
            tag={NEWS_TAGS[kind]}
            aria-label={`${NEWS_TAGS[kind]}: ${film.title}`}
            style={styles.item}
          />
        ))}
      </Rail>
    </>
  );
}

const styles = StyleSheet.create({
  item: { width: 92 },
});
