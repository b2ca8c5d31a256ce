import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';
import type { SelectionProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  trailing,
}: SelectionProps<Value> & { trailing?: ReactNode }) {
  return (
    <View style={styles.row}>
      <View role="tablist" style={styles.track}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  color={isSelected ? 'text' : 'muted'}
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  track: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.pill },
  selected: { backgroundColor: palette.accent },
  label: { textAlign: 'center' },
});
