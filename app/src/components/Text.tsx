import mapValues from 'lodash/mapValues';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  maxFontScale,
  palette,
  type PaletteColor,
  typography,
} from '@/constants/theme';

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
      maxFontSizeMultiplier={
        maxFontScale[props.role === 'heading' ? 'heading' : 'body']
      }
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(mapValues(palette, color => ({ color })));
