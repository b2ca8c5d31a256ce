import type { FilmSummary } from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import { FollowPill } from '@/components/FollowRow';
import { Rail } from '@/components/Rail';
import { RailPoster } from '@/components/RailPoster';
import { SectionTitle } from '@/components/SectionTitle';
import { useDateLocale } from '@/hooks/useStore';
import { createFilmFollow } from '@/store/writes';
import { formatCountdownTag } from '@/text/films';

export function OpeningSoon({ films }: { films: FilmSummary[] }) {
  const { today } = useDateLocale();
  return (
    <>
      <SectionTitle title="Opening soon" />
      <Rail>
        {films.map(film => (
          <View key={film.id} style={styles.item}>
            <RailPoster film={film} tag={formatCountdownTag(film, today)} />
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
