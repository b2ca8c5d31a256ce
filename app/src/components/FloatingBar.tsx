import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette } from '@/constants/theme';

/** A blurred row over the foot of the screen. */
export function FloatingBar({ style, children, ...props }: ViewProps) {
  return (
    <View style={[styles.bar, style]} {...props}>
      <BlurView tint="dark" intensity={80} style={StyleSheet.absoluteFill}>
        <View style={styles.scrim} />
      </BlurView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
  },
  // Keeps labels legible over bright posters, and on Android, which does not blur.
  scrim: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.fill,
    backgroundColor: palette.scrim,
  },
});
