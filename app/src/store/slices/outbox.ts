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
    writeSent(state, { payload: id }: PayloadAction<string>) {
      const queued = state.find(item => item.id === id);
      if (queued) queued.isSent = true;
    },
    writesRemoved: (state, { payload: ids }: PayloadAction<string[]>) =>
      state.filter(item => !ids.includes(item.id)),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { outboxLoaded, writeQueued, writeSent, writesRemoved } =
  outboxSlice.actions;
