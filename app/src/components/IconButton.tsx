import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PaletteColor } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: PaletteColor;
  size?: number;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  style,
  children,
  ...props
}: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
