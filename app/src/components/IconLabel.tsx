import { StyleSheet, View } from 'react-native';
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
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  label: { flexShrink: 1 },
});
