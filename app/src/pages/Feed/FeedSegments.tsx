import type { FilmSort } from '@forereel/core';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import { FILM_SORT_OPTIONS, SortButton } from '@/components/SortButton';
import { palette, space } from '@/constants/theme';

const SEGMENTS = [
  { value: 'coming_soon', label: 'Coming Soon' },
  { value: 'newly_released', label: 'Newly Released' },
] as const;

export type FeedSegment = (typeof SEGMENTS)[number]['value'];

export interface FeedSelection {
  segment: FeedSegment;
  sort: FilmSort;
  onSegmentChange(segment: FeedSegment): void;
  onSortChange(sort: FilmSort): void;
}

export function FeedSegments({
  segment,
  sort,
  onSegmentChange,
  onSortChange,
  style,
  ...viewProps
}: FeedSelection & ViewProps) {
  return (
    <View style={[styles.bar, style]} {...viewProps}>
      <SegmentedControl
        options={SEGMENTS}
        value={segment}
        onChange={onSegmentChange}
        trailing={
          <SortButton
            options={FILM_SORT_OPTIONS}
            value={sort}
            onChange={onSortChange}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, backgroundColor: palette.ground },
});
