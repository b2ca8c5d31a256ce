import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { palette, type PaletteColor } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
}: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
});
