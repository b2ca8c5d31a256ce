import type { FilmSummary } from '@forereel/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { getFallbackGradient } from '@/components/Picture';
import { applyOpacity, palette } from '@/constants/theme';

export function FilmBackdrop({ film }: { film: FilmSummary }) {
  if (!film.poster_thumbnail_url) {
    return <Backdrop color={getFallbackGradient(film.title)[0]} />;
  }
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image
        source={film.poster_thumbnail_url}
        blurRadius={40}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[applyOpacity(palette.ground, 0.74), palette.ground]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    height: 360,
    overflow: 'hidden',
  },
});
