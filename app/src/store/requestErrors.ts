import { type ErrorBody, errorBodySchema } from '@forereel/core';
import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

export interface RequestError extends Omit<ErrorBody, 'error'> {
  error: ErrorBody['error'] | 'offline' | 'timeout';
}

export const SESSION_ENDED: RequestError = {
  error: 'unauthorized',
  message: 'Your session has ended. Sign in again.',
};

export const TIMED_OUT: RequestError = {
  error: 'timeout',
  message: 'Forereel is taking too long to answer.',
};

export function toRequestError({
  status,
  data,
}: FetchBaseQueryError): RequestError {
  if (status === 'FETCH_ERROR') {
    return {
      error: 'offline',
      message: 'Could not reach Forereel. Check your connection.',
    };
  }
  return (
    errorBodySchema.safeParse(data).data ?? {
      error: 'unavailable',
      message: 'Forereel is unavailable right now.',
    }
  );
}

/** `error` is whatever RTK Query reports: a RequestError, a thrown error or nothing. */
export function hasErrorCode(
  error: unknown,
  ...codes: RequestError['error'][]
) {
  return codes.some(
    code => code === (error as RequestError | undefined)?.error,
  );
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown) {
  return hasErrorCode(
    error,
    'offline',
    'timeout',
    'rate_limited',
    'internal_error',
    'unavailable',
  );
}
