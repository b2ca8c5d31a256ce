import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { layout, type PaletteColor, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface DetailRowProps {
  icon: IconName;
  color?: PaletteColor;
  label: string;
  note?: string | null;
  value?: string;
  children?: ReactNode;
}

/** A label and its value or control, for use inside a Card. */
export function DetailRow({
  icon,
  color = 'muted',
  label,
  note,
  value,
  children,
}: DetailRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <View style={tw`flex-1 py-2`}>
        <Text>{label}</Text>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: layout.touchTarget,
    paddingHorizontal: space.md,
  },
  value: { maxWidth: '48%', paddingVertical: space.sm, textAlign: 'right' },
});
