import {
  type AppleSignIn,
  emailSchema,
  type VerifySignIn,
} from '@forereel/core';
import { useCallback, useState } from 'react';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { api } from '@/store/api';
import { startSession } from '@/store/authentication';
import type { RequestError } from '@/store/request';
import { selectAccount } from '@/store/selectors';

const UNEXPECTED_ERROR: RequestError = {
  error: 'internal_error',
  message: 'Signing in did not work. Try again.',
};

export function useSignIn() {
  const { appleSignIn } = useServices();
  const dispatch = useStoreDispatch();
  const previousEmail = useStoreSelector(
    state => selectAccount(state)?.user.email,
  );
  // With a token, this page stays up only until the account has loaded.
  const hasToken = useStoreSelector(state => state.session.token !== null);
  const { error: accountError } = api.endpoints.getAccount.useQueryState();
  const [requestMail] = api.useRequestSignInMailMutation();
  const [createSession] = api.useCreateSessionMutation();
  const [email, setEmail] = useState(previousEmail ?? '');
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<RequestError | null>(null);

  /** Resolves to whether `step` succeeded. */
  const runStep = useCallback(async (step: () => Promise<unknown>) => {
    setError(null);
    setIsPending(true);
    try {
      await step();
      return true;
    } catch (thrown) {
      setError(
        thrown instanceof Error ? UNEXPECTED_ERROR : (thrown as RequestError),
      );
      return false;
    } finally {
      setIsPending(false);
    }
  }, []);

  const submitCredentials = useCallback(
    (credentials: VerifySignIn | AppleSignIn) =>
      runStep(async () =>
        dispatch(startSession(await createSession(credentials).unwrap())),
      ),
    [runStep, createSession, dispatch],
  );

  async function sendMail() {
    const parsed = emailSchema.safeParse(email);
    if (!parsed.success) {
      setError({
        error: 'invalid_request',
        message: parsed.error.issues.map(issue => issue.message).join(' '),
      });
      return false;
    }
    setEmail(parsed.data);
    const isSent = await runStep(() => requestMail(parsed.data).unwrap());
    if (isSent) setIsAwaitingCode(true);
    return isSent;
  }

  return {
    email,
    setEmail,
    isAwaitingCode,
    isBusy: isPending || hasToken,
    errorMessage: (hasToken ? accountError : error)?.message,
    canRetry: error?.error === 'timeout' || error?.error === 'offline',
    sendMail,
    submitCredentials,
    signInWithApple: () =>
      runStep(async () => {
        const credentials = await appleSignIn.signIn();
        if (credentials) await submitCredentials(credentials);
      }),
    editEmail() {
      setError(null);
      setIsAwaitingCode(false);
    },
  };
}

export type SignInController = ReturnType<typeof useSignIn>;
