import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const purchaseStateSchema = z.object({
  /** A paid subscription that the server has neither granted nor refused. It outlives a sign-out. */
  unclaimed: z.object({ userId: z.string(), receipt: z.string() }).nullable(),
});

type PurchaseState = z.infer<typeof purchaseStateSchema>;

const initialState: PurchaseState = { unclaimed: null };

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
});

export const { unclaimedPurchaseChanged } = purchaseSlice.actions;
