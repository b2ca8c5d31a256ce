import type { FilmSort } from '@forereel/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { IconButton } from './IconButton';
import { closeSheet } from './openSheets';
import { OptionRow } from './OptionRow';
import type { SelectionProps } from './options';
import { Sheet } from './Sheet';

export const FILM_SORT_OPTIONS: { value: FilmSort; label: string }[] = [
  { value: 'theatrical', label: 'Theatrical date' },
  { value: 'digital', label: 'Digital release date' },
  { value: 'title', label: 'Title' },
];

/** The first of `options` is the default order. Any other tints the button. */
export function SortButton<Sort>({
  options,
  value,
  onChange,
}: SelectionProps<Sort>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectSort(sort: Sort) {
    onChange(sort);
    closeSheet();
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label="Sort"
        size={20}
        color={value === options[0]?.value ? 'text' : 'accentText'}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title="Sort by" onDismiss={() => setIsOpen(false)}>
          {options.map(option => (
            <OptionRow
              key={option.label}
              role="radio"
              label={option.label}
              isChecked={option.value === value}
              onPress={() => selectSort(option.value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, backgroundColor: palette.card },
});
