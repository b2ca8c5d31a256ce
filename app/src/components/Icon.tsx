import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { palette, type PaletteColor } from '@/constants/theme';

export type IconName = IoniconsIconName;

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
