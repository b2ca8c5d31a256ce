import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedWrite } from '../writes';
import { signedOut } from './session';

const initialState: QueuedWrite[] = [];

/** Mirrors the signed-in user's rows of the SQLite outbox. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxLoaded: (_state, { payload }: PayloadAction<QueuedWrite[]>) =>
      payload,
    writeQueued(state, { payload }: PayloadAction<QueuedWrite>) {
      state.push(payload);
    },
    writeChanged(
      state,
      { payload }: PayloadAction<Partial<QueuedWrite> & { id: string }>,
    ) {
      const queued = state.find(item => item.id === payload.id);
      if (queued) Object.assign(queued, payload);
    },
    writesRemoved: (state, { payload: ids }: PayloadAction<string[]>) =>
      state.filter(item => !ids.includes(item.id)),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { outboxLoaded, writeQueued, writeChanged, writesRemoved } =
  outboxSlice.actions;
