import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { layout, type PaletteColor, space } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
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
  const isStacked = useIsTextLarge();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <View style={isStacked ? styles.stack : styles.columns}>
        <View style={isStacked ? tw`self-stretch` : tw`flex-1 py-2`}>
          <Text>{label}</Text>
          {note ? (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="label" style={!isStacked && styles.value}>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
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
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  stack: { flex: 1, alignItems: 'flex-start', paddingVertical: space.sm },
  value: { maxWidth: '48%', paddingVertical: space.sm, textAlign: 'right' },
});
