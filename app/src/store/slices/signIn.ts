import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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
  /** Stored before a sign-out shows, so that a launch finishes one that was interrupted. */
  isSigningOut: z.boolean(),
});

type SignInState = z.infer<typeof signInStateSchema>;

const initialState: SignInState = {
  mail: null,
  attemptId: null,
  pendingPath: null,
  isSigningOut: false,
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
    builder
      .addCase(signedOut, ({ pendingPath }) => ({
        ...initialState,
        pendingPath,
      }))
      // The Welcome page stays up until the account has loaded.
      .addMatcher(api.endpoints.getAccount.matchFulfilled, state => {
        state.mail = null;
        state.attemptId = null;
      }),
});

export const { signInChanged } = signInSlice.actions;
