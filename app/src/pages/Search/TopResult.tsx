import {
  joinLabels,
  type SearchResults,
  type TargetType,
} from '@forereel/core';
import { StyleSheet, View } from 'react-native';
import { FollowRow } from '@/components/FollowRow';
import { renderPersonRow, renderStudioRow } from '@/components/profileRows';
import { SectionTitle } from '@/components/SectionTitle';
import { palette, space } from '@/constants/theme';
import { useDateLocale } from '@/hooks/useStore';
import { createFilmFollow } from '@/store/writes';
import { formatShortRelease } from '@/text/films';

/** Returns a predicate for the rows of `type`. */
export function matchTopResult(top: SearchResults['top'], type: TargetType) {
  return ({ id }: { id: string }) =>
    top?.target_type === type && top.target_id === id;
}

export function TopResult({ results }: { results: SearchResults }) {
  const { top, people, studios, films } = results;
  const locale = useDateLocale();
  return (
    <>
      <SectionTitle title="Best match" />
      <View testID="top-result" style={styles.band}>
        {people.filter(matchTopResult(top, 'person')).map(renderPersonRow)}
        {studios.filter(matchTopResult(top, 'studio')).map(renderStudioRow)}
        {films.filter(matchTopResult(top, 'film')).map(film => (
          <FollowRow
            key={film.id}
            target={createFilmFollow(film)}
            caption={joinLabels('Film', formatShortRelease(film, locale))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: { paddingVertical: space.sm, backgroundColor: palette.card },
});
