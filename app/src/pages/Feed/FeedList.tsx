import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, type ListRef } from '@/components/List';
import { FeedIntro } from './FeedIntro';
import { FeedSegments, type FeedSelection } from './FeedSegments';

const SEGMENTS_ROW_INDEX = 1;

/** The intro, the segments and then `children`. The segments stay at the top once they reach it. */
export function FeedList({
  children,
  ...selection
}: FeedSelection & { children: ReactNode }) {
  const listRef = useRef<ListRef>(null);
  const [isPinned, setIsPinned] = useState(false);
  const getSegmentsOffset = () =>
    listRef.current?.getLayout(SEGMENTS_ROW_INDEX)?.y ?? Infinity;

  function scrollToFirstFilm() {
    if (!isPinned) return;
    listRef.current?.scrollToOffset({
      offset: getSegmentsOffset(),
      animated: false,
    });
  }

  const segmentsProps: FeedSelection = {
    ...selection,
    onSegmentChange(segment) {
      scrollToFirstFilm();
      selection.onSegmentChange(segment);
    },
    onSortChange(sort) {
      scrollToFirstFilm();
      selection.onSortChange(sort);
    },
  };
  return (
    <View style={styles.frame}>
      <List
        ref={listRef}
        onScroll={event =>
          setIsPinned(event.nativeEvent.contentOffset.y >= getSegmentsOffset())
        }
      >
        <FeedIntro />
        <FeedSegments aria-hidden={isPinned} {...segmentsProps} />
        {children}
      </List>
      {isPinned && <FeedSegments style={styles.pinned} {...segmentsProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pinned: { position: 'absolute', top: 0, right: 0, left: 0 },
});
