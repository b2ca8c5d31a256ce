import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { api } from '../api';
import { signedOut } from './session';

export const purchaseStateSchema = z.object({
  /** A paid subscription that the server has neither granted nor refused. It outlives a sign-out. */
  unclaimed: z.object({ userId: z.string(), receipt: z.string() }).nullable(),
  /** The latest receipt that the server accepted from this phone. */
  claimedReceipt: z.string().nullable(),
});

type PurchaseState = z.infer<typeof purchaseStateSchema>;

const initialState: PurchaseState = { unclaimed: null, claimedReceipt: null };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    unclaimedPurchaseChanged(
      state,
      { payload }: PayloadAction<PurchaseState['unclaimed']>,
    ) {
      state.unclaimed = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => {
        state.claimedReceipt = null;
      })
      .addMatcher(
        api.endpoints.claimPurchase.matchFulfilled,
        (state, { meta }) => {
          state.claimedReceipt = meta.arg.originalArgs;
        },
      ),
});

export const { unclaimedPurchaseChanged } = purchaseSlice.actions;
