import type { FeedNews } from '@forereel/core';
import { StyleSheet } from 'react-native';
import { Rail } from '@/components/Rail';
import { RailPoster } from '@/components/RailPoster';
import { SectionTitle } from '@/components/SectionTitle';
import { useStoreSelector } from '@/hooks/useStore';
import { selectFeedNews } from '@/store/selectors';

const NEWS_TAGS: Record<FeedNews['kind'], string> = {
  added: 'Just added',
  announced: 'Announced',
  moved: 'Moved',
  on_sale: 'On sale',
};

export function NewsRail() {
  const news = useStoreSelector(selectFeedNews);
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
