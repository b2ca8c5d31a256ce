import { ActivityIndicator } from 'react-native';
import { palette, type PaletteColor } from '@/constants/theme';

export function Spinner({ color = 'muted' }: { color?: PaletteColor }) {
  return <ActivityIndicator aria-label="Loading" color={palette[color]} />;
}
