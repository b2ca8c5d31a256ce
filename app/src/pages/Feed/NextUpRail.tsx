import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Poster } from '@/components/Poster';
import { Rail } from '@/components/Rail';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useDateLocale, useStoreSelector } from '@/hooks/useStore';
import { selectNextFilms } from '@/store/selectors';
import { formatCountdownTag } from '@/text/films';

const MIN_FILM_COUNT = 4;

export function NextUpRail() {
  const films = useStoreSelector(selectNextFilms, shallowEqual);
  const { today } = useDateLocale();
  const openTarget = useOpenTarget();
  if (films.length < MIN_FILM_COUNT) return null;

  return (
    <>
      <SectionTitle title="Next up" />
      <Rail>
        {films.map(film => (
          <Touchable
            key={film.id}
            onPress={() => openTarget('film', film.id)}
            style={styles.item}
          >
            <Poster
              title={film.title}
              url={film.poster_thumbnail_url}
              tag={formatCountdownTag(film, today)}
            />
            <Text variant="tag" numberOfLines={1}>
              {film.title}
            </Text>
          </Touchable>
        ))}
      </Rail>
    </>
  );
}

const styles = StyleSheet.create({
  item: { width: 104, gap: 6 },
});
