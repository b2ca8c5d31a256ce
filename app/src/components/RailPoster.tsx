import type { FilmSummary } from '@forereel/core';
import { StyleSheet } from 'react-native';
import { maxFontScale } from '@/constants/theme';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { Poster } from './Poster';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  film: FilmSummary;
  tag: string | null;
}

/** A film's poster and title in a Rail. It opens the film. */
export function RailPoster({ film, tag, style, ...props }: Props) {
  const openTarget = useOpenTarget();
  return (
    <Touchable
      onPress={() => openTarget('film', film.id)}
      style={[styles.item, style]}
      {...props}
    >
      <Poster title={film.title} url={film.poster_thumbnail_url} tag={tag} />
      <Text
        variant="tag"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {film.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6 },
});
