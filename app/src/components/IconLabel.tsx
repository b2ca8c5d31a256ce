import { View } from 'react-native';
import tw from 'twrnc';
import type { PaletteColor } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color: PaletteColor;
  label: string;
  variant?: 'tag' | 'caption';
}

export function IconLabel({ icon, color, label, variant = 'tag' }: Props) {
  return (
    <View style={tw`flex-row items-start gap-1.5`}>
      <Icon name={icon} size={14} color={color} />
      <Text variant={variant} color={color} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
