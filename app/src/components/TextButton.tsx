import tw from 'twrnc';
import type { PaletteColor } from '@/constants/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface TextButtonProps extends TouchableProps {
  label: string;
  color?: PaletteColor;
}

export function TextButton({
  label,
  color = 'accentText',
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={tw`items-end justify-center`} {...props}>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}
