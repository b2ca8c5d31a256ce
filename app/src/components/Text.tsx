import { Text as NativeText, type TextProps } from 'react-native';
import { palette, type PaletteColor, typography } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: PaletteColor;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
}
