import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectFeed,
  selectFeedNews,
  selectFlaggedFilmIds,
} from '@/store/selectors';
import { feedPreviewChanged } from '@/store/slices/feedPreview';
import { useStoreDispatch, useStoreSelector } from './useStore';

// Fills a tablet's screen.
const PREVIEW_ROW_COUNT = 10;

const selectPreviewItems = createSelector(
  [selectFeed, selectFeedNews],
  (feed, news) => {
    const rowFilms = feed.coming_soon.slice(0, PREVIEW_ROW_COUNT);
    const railFilms = news.map(({ film }) => film);
    return [...new Set([...rowFilms, ...railFilms])];
  },
);

const selectSavedPreviewIds = createSelector(
  [selectPreviewItems, selectFlaggedFilmIds],
  (items, { saved }) => items.map(item => item.id).filter(id => saved.has(id)),
);

/** Keeps the stored preview equal to the top of the Feed, for the next launch. */
export function useFeedPreviewUpdates() {
  const dispatch = useStoreDispatch();
  const items = useStoreSelector(selectPreviewItems, shallowEqual);
  const savedFilmIds = useStoreSelector(selectSavedPreviewIds, shallowEqual);
  useEffect(() => {
    dispatch(feedPreviewChanged({ items, savedFilmIds }));
  }, [items, savedFilmIds, dispatch]);
}
