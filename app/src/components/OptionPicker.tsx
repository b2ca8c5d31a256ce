import { listCountries } from '@forereel/core';
import { Picker } from '@react-native-picker/picker';
import once from 'lodash/once';
import { StyleSheet } from 'react-native';
import { layout, palette, space } from '@/constants/theme';
import { Card } from './Card';
import type { SelectionProps } from './options';

export const getCountryOptions = once(() =>
  listCountries().map(({ code, name }) => ({ value: code, label: name })),
);

export function OptionPicker({
  label,
  options,
  value,
  onChange,
}: SelectionProps<string> & { label: string }) {
  return (
    <Card style={styles.frame}>
      <Picker
        aria-label={label}
        prompt={label}
        selectedValue={value}
        onValueChange={selected => onChange(selected)}
        dropdownIconColor={palette.muted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map(option => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.md, backgroundColor: palette.raised },
  picker: { minHeight: layout.controlHeight, color: palette.text },
  item: { color: palette.text },
});
