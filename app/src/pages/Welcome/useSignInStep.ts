import { useCallback, useState } from 'react';
import { isTransientError, type RequestError } from '@/store/requestErrors';

const UNEXPECTED_ERROR: RequestError = {
  error: 'internal_error',
  message: 'Signing in did not work. Try again.',
};

interface Step {
  /** A form step sends what the user typed; an external one sends a link's or Apple's credentials. */
  source: 'form' | 'external';
  run(): Promise<unknown>;
}

/** Runs one sign-in step at a time, and keeps a failed one for Retry. */
export function useSignInStep() {
  const [state, setState] = useState<{ step: Step; error?: RequestError }>();

  const runStep = useCallback(async (step: Step) => {
    setState({ step });
    const result = await step.run().then(
      () => undefined,
      (thrown: Error | RequestError) => ({
        step,
        error: thrown instanceof Error ? UNEXPECTED_ERROR : thrown,
      }),
    );
    // A link that was opened meanwhile has replaced this step.
    setState(current => (current?.step === step ? result : current));
  }, []);

  const error = state?.error;
  const canRetry = error && isTransientError(error) && !error.has_unused_mail;
  return {
    source: state?.step.source,
    error,
    isRunning: state !== undefined && !error,
    retryStep: canRetry ? () => runStep(state.step) : undefined,
    runStep,
    clearError: () =>
      setState(current => (current?.error ? undefined : current)),
  };
}

export type SignInStep = ReturnType<typeof useSignInStep>;
