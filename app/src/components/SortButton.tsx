import type { FilmSort } from '@forereel/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { selectFilmSort } from '@/store/selectors';
import { filmSortChanged } from '@/store/slices/settings';
import { IconButton } from './IconButton';
import { OptionRow } from './OptionRow';
import { Sheet, useCloseSheet } from './Sheet';

const SORT_OPTIONS: { value: FilmSort; label: string }[] = [
  { value: 'theatrical', label: 'Theatrical date' },
  { value: 'digital', label: 'Digital release date' },
  { value: 'title', label: 'Title' },
];

export function SortButton() {
  const dispatch = useStoreDispatch();
  const sort = useStoreSelector(selectFilmSort);
  const closeSheet = useCloseSheet();
  const [isOpen, setIsOpen] = useState(false);

  function selectSort(value: FilmSort) {
    dispatch(filmSortChanged(value));
    closeSheet();
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        label="Sort"
        size={20}
        color={sort === 'theatrical' ? 'text' : 'accentText'}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title="Sort by" onDismiss={() => setIsOpen(false)}>
          {SORT_OPTIONS.map(({ value, label }) => (
            <OptionRow
              key={value}
              role="radio"
              label={label}
              isChecked={value === sort}
              onPress={() => selectSort(value)}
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
