import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, space } from '@/constants/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
});
