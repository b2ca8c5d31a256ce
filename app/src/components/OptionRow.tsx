import { StyleSheet } from 'react-native';
import tw from 'twrnc';
import { layout, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface Props {
  role: keyof typeof ICONS;
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({ role, label, isChecked, onPress }: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="lead" style={tw`flex-1`}>
        {label}
      </Text>
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accentText' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.controlHeight,
    paddingHorizontal: space.lg,
  },
});
