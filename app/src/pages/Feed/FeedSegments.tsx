import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FILM_SORT_OPTIONS, SortButton } from '@/components/SortButton';
import { palette, space } from '@/constants/theme';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { selectFilmSort } from '@/store/selectors';
import { filmSortChanged } from '@/store/slices/settings';

const SEGMENTS = [
  { value: 'coming_soon', label: 'Coming Soon' },
  { value: 'newly_released', label: 'Newly Released' },
] as const;

export type FeedSegment = (typeof SEGMENTS)[number]['value'];

interface Props {
  value: FeedSegment;
  onChange(segment: FeedSegment): void;
}

export function FeedSegments(props: Props) {
  const dispatch = useStoreDispatch();
  const sort = useStoreSelector(selectFilmSort);
  return (
    <View style={styles.bar}>
      <SegmentedControl
        options={SEGMENTS}
        trailing={
          <SortButton
            options={FILM_SORT_OPTIONS}
            value={sort}
            onChange={value => dispatch(filmSortChanged(value))}
          />
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, backgroundColor: palette.ground },
});
