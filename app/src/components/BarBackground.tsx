import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/theme';

/** The scrim keeps labels legible over bright posters, and on Android, which does not blur. */
export function BarBackground() {
  return (
    <BlurView tint="dark" intensity={80} style={StyleSheet.absoluteFill}>
      <View style={styles.scrim} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.fill,
    backgroundColor: palette.scrim,
  },
});
