import type { FilmSummary } from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { FollowPill } from '@/components/FollowRow';
import { Poster } from '@/components/Poster';
import { Rail } from '@/components/Rail';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { maxFontScale } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useDateLocale } from '@/hooks/useStore';
import { createFilmFollow } from '@/store/writes';
import { formatCountdownTag } from '@/text/films';

export function OpeningSoon({ films }: { films: FilmSummary[] }) {
  const { today } = useDateLocale();
  const openTarget = useOpenTarget();
  return (
    <>
      <SectionTitle title="Opening soon" />
      <Rail>
        {films.map(film => (
          <View key={film.id} style={styles.item}>
            <Touchable
              onPress={() => openTarget('film', film.id)}
              style={tw`gap-1.5`}
            >
              <Poster
                title={film.title}
                url={film.poster_thumbnail_url}
                tag={formatCountdownTag(film, today)}
              />
              <Text
                variant="tag"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {film.title}
              </Text>
            </Touchable>
            <FollowPill target={createFilmFollow(film)} isQuiet />
          </View>
        ))}
      </Rail>
    </>
  );
}

const styles = StyleSheet.create({
  item: { width: 120 },
});
