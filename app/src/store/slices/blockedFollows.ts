import { errorBodySchema, librarySchema, type TargetKey } from '@forereel/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getTargetKey } from '../writes';
import { writeQueued } from './outbox';
import { signedOut } from './session';

const blockedFollowSchema = z.object({
  follow: librarySchema.shape.follows.element,
  limit: errorBodySchema.shape.limit.unwrap(),
  /** Whether it was shown as followed until the server refused it. */
  wasQueued: z.boolean(),
});

export const blockedFollowsStateSchema = z.object({
  items: z.array(blockedFollowSchema),
  shouldOpenPaywall: z.boolean(),
});

type BlockedFollow = z.infer<typeof blockedFollowSchema>;

const initialState: z.infer<typeof blockedFollowsStateSchema> = {
  items: [],
  shouldOpenPaywall: false,
};

function removeTarget(items: BlockedFollow[], target: TargetKey) {
  return items.filter(
    ({ follow }) => getTargetKey(follow) !== getTargetKey(target),
  );
}

/** The follows that met a free limit, which are made once the account has Pro. */
export const blockedFollowsSlice = createSlice({
  name: 'blockedFollows',
  initialState,
  reducers: {
    followBlocked(state, { payload }: PayloadAction<BlockedFollow>) {
      state.items = [...removeTarget(state.items, payload.follow), payload];
      state.shouldOpenPaywall = true;
    },
    paywallOpened(state) {
      state.shouldOpenPaywall = false;
    },
    /** Cancels the tap that opened the Paywall. A follow that the user had already made keeps waiting. */
    paywallDeclined(state) {
      state.items = state.items.filter(item => item.wasQueued);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(writeQueued, (state, { payload: { write } }) => {
        if ('follow' in write && state.items.length > 0) {
          state.items = removeTarget(state.items, write.follow);
        }
      }),
  selectors: { selectBlockedFollows: state => state.items },
});

export const { followBlocked, paywallOpened, paywallDeclined } =
  blockedFollowsSlice.actions;
export const { selectBlockedFollows } = blockedFollowsSlice.selectors;
