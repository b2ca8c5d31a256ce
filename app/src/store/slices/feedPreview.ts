import { feedSchema } from '@forereel/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { signedOut } from './session';

export const feedPreviewSchema = z.object({
  items: feedSchema.shape.coming_soon,
  savedFilmIds: z.array(z.string()),
});

type FeedPreview = z.infer<typeof feedPreviewSchema>;

const EMPTY_PREVIEW: FeedPreview = { items: [], savedFilmIds: [] };

/** The Feed's first screen, which a launch draws before it reads lists of any length. */
export const feedPreviewSlice = createSlice({
  name: 'feedPreview',
  initialState: { ...EMPTY_PREVIEW, isActive: true },
  reducers: {
    feedPreviewChanged: (state, { payload }: PayloadAction<FeedPreview>) => ({
      ...state,
      ...payload,
    }),
    feedPreviewEnded(state) {
      state.isActive = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => ({ ...state, ...EMPTY_PREVIEW })),
  selectors: {
    /** True until the stored library, feed and outbox are in the store. */
    selectIsPreviewActive: state => state.isActive,
    selectActivePreview: state => (state.isActive ? state : null),
  },
});

export const { feedPreviewChanged, feedPreviewEnded } =
  feedPreviewSlice.actions;
export const { selectIsPreviewActive, selectActivePreview } =
  feedPreviewSlice.selectors;
