import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  Children,
  cloneElement,
  type ElementType,
  isValidElement,
  type ReactElement,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, palette, space } from '@/constants/theme';
import { useStoreDispatch } from '@/hooks/useStore';
import { syncWithServer } from '@/store/sync';
import { NextPageFooter, type Pagination } from './NextPageFooter';

export type ListRef = FlashListRef<ReactElement>;

export interface ListProps extends Pick<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ListRef>;
  /** Each element is one row. Arrays are flattened; fragments are not. */
  children: ReactNode;
  /** Loads further pages on scrolling. A page that fails waits for Retry. */
  pagination?: Pagination;
  /** Rows of this component stay at the top while their section scrolls. */
  stickyComponent?: ElementType;
}

/** How far beyond the screen rows are drawn, in points. */
const DRAW_DISTANCE = 250;
const FRAME_MS = 16;

/** About a screen of rows. FlashList's default of two takes a layout pass for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 7 };

const itemTypes = new Map<unknown, number>();

/** FlashList recycles a row only into another row of the same component. */
function getItemType({ type }: ReactElement) {
  if (!itemTypes.has(type)) itemTypes.set(type, itemTypes.size);
  return itemTypes.get(type);
}

const getKey = (row: ReactElement) => String(row.key);

/** With its own key, a row would be mounted afresh in a recycled cell instead of updating it. */
const renderRow = ({ item }: ListRenderItemInfo<ReactElement>) =>
  cloneElement(item, { key: 'row' });

function loadNextPage({ query }: Pagination) {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

/** A page's virtualized content, with pull to refresh and room for the bottom bar. */
export function List({
  children,
  pagination,
  stickyComponent,
  ...props
}: ListProps) {
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = Children.toArray(children).filter(isValidElement);

  async function refreshData() {
    setIsRefreshing(true);
    await dispatch(syncWithServer());
    setIsRefreshing(false);
  }

  return (
    <FlashList
      {...props}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getKey}
      getItemType={getItemType}
      stickyHeaderIndices={
        stickyComponent &&
        rows.flatMap((row, index) =>
          row.type === stickyComponent ? index : [],
        )
      }
      ListFooterComponent={pagination && <NextPageFooter {...pagination} />}
      onEndReached={pagination && (() => loadNextPage(pagination))}
      onEndReachedThreshold={1}
      overrideProps={OVERRIDE_PROPS}
      scrollEventThrottle={FRAME_MS}
      drawDistance={DRAW_DISTANCE}
      // Sorting or filtering must not scroll after the row that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingBottom: insets.bottom + layout.actionBarHeight + space.lg,
      }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshData}
          tintColor={palette.muted}
          colors={[palette.accent]}
        />
      }
    />
  );
}
