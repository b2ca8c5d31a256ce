import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palette, radius, space } from '@/constants/theme';

export const PLAN_HEIGHT = 60;

interface Props {
  label: string;
  price: string;
  savingPercent?: number;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({
  label,
  price,
  savingPercent = 0,
  isSelected,
  onSelect,
}: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'accentText' : 'muted'}
      />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-2`}>
        <Text variant="rowTitle">{label}</Text>
        {savingPercent > 0 && (
          <View style={styles.saving}>
            <Text variant="tag">Save {savingPercent}%</Text>
          </View>
        )}
      </View>
      <Text variant="rowTitle">{price}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: PLAN_HEIGHT,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent },
  saving: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: 6,
    backgroundColor: palette.fill,
  },
});
