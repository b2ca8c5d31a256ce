import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { api } from '../api';
import { signedOut } from './session';

export const signInStateSchema = z.object({
  /** The mail whose code the Welcome page asks for. `sentAt` is in epoch milliseconds. */
  mail: z.object({ email: z.string(), sentAt: z.number() }).nullable(),
  /** The secret with which this phone alone can repeat a sign-in whose response was lost. */
  attemptId: z.string().nullable(),
  /** The path of a link that was opened while signed out. */
  pendingPath: z.string().nullable(),
});

type SignInState = z.infer<typeof signInStateSchema>;

const initialState: SignInState = {
  mail: null,
  attemptId: null,
  pendingPath: null,
};

/** Persisted, because the system may kill the app while the user reads the mail. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInChanged(state, { payload }: PayloadAction<Partial<SignInState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    // The Welcome page stays up until the account has loaded.
    builder.addMatcher(
      isAnyOf(api.endpoints.getAccount.matchFulfilled, signedOut),
      ({ pendingPath }) => ({ ...initialState, pendingPath }),
    ),
});

export const { signInChanged } = signInSlice.actions;
