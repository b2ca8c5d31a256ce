import type { Follow } from '@forereel/core';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { Write } from '../writes';
import { followBlocked } from './blockedFollows';
import { signedOut } from './session';

interface Notice {
  message: string;
  undoWrite?: Write;
  /** Offers this follow's options. */
  optionsFollow?: Follow;
  /** Offers to make this follow. */
  offeredFollow?: Follow;
}

interface OverlaysState {
  notice: (Notice & { id: string }) | null;
  optionsFollow: Follow | null;
  /** The follow whose removal could not be undone, and waits for confirmation. */
  unconfirmedUnfollow: Follow | null;
}

const initialState: OverlaysState = {
  notice: null,
  optionsFollow: null,
  unconfirmedUnfollow: null,
};

export const overlaysSlice = createSlice({
  name: 'overlays',
  initialState,
  reducers: {
    noticeShown: {
      prepare: (notice: Notice) => ({ payload: { ...notice, id: nanoid() } }),
      reducer(state, { payload }: PayloadAction<OverlaysState['notice']>) {
        state.notice = payload;
      },
    },
    noticeDismissed(state) {
      state.notice = null;
    },
    optionsFollowChanged(state, { payload }: PayloadAction<Follow | null>) {
      state.optionsFollow = payload;
    },
    unconfirmedUnfollowChanged(
      state,
      { payload }: PayloadAction<Follow | null>,
    ) {
      state.unconfirmedUnfollow = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(followBlocked, state => {
        state.notice = null;
      }),
});

export const {
  noticeShown,
  noticeDismissed,
  optionsFollowChanged,
  unconfirmedUnfollowChanged,
} = overlaysSlice.actions;
