import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '@/constants/theme';

/** Tints the top of a page with a #rrggbb `color`. */
export function Backdrop({ color }: { color: string }) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.4), applyOpacity(color, 0)]}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: 340 },
});
