import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import {
  selectFeed,
  selectFeedNews,
  selectFlaggedFilmIds,
} from '@/store/selectors';
import {
  type FeedPreview,
  feedPreviewChanged,
} from '@/store/slices/feedPreview';
import { useStoreDispatch, useStoreSelector } from './useStore';

// Fills a tablet's screen.
const PREVIEW_ROW_COUNT = 10;

const selectCurrentPreview = createSelector(
  [selectFeed, selectFeedNews, selectFlaggedFilmIds],
  (feed, news, { saved }): FeedPreview => {
    const rowFilms = feed.coming_soon.slice(0, PREVIEW_ROW_COUNT);
    const railFilms = news.map(({ film }) => film);
    const items = [...new Set([...rowFilms, ...railFilms])];
    return {
      items,
      savedFilmIds: items.map(item => item.id).filter(id => saved.has(id)),
    };
  },
);

/** Keeps the stored preview equal to the top of the Feed, for the next launch. */
export function useFeedPreviewUpdates() {
  const dispatch = useStoreDispatch();
  const preview = useStoreSelector(selectCurrentPreview);
  useEffect(() => {
    dispatch(feedPreviewChanged(preview));
  }, [preview, dispatch]);
}
