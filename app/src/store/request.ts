import { type ErrorBody, errorBodySchema } from '@forereel/core';
import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';
import type { Services } from '@/services/types';
import { deviceChanged } from './slices/device';
import { sessionExpired, type SessionState } from './slices/session';
import type { Storage } from './storage';

const REQUEST_TIMEOUT_MS = 15_000;

export interface StoreDependencies {
  services: Services;
  storage: Storage;
}

export interface RequestError extends Omit<ErrorBody, 'error'> {
  error: ErrorBody['error'] | 'offline' | 'timeout';
}

interface ApiRequest extends FetchArgs {
  /** Stores the response in SQLite and answers the first read from there. */
  isCached?: boolean;
  /** Sends the request without a session. */
  isPublic?: boolean;
}

export interface RequestMeta {
  isFromCache?: boolean;
}

const SESSION_ENDED: RequestError = {
  error: 'unauthorized',
  message: 'Your session has ended. Sign in again.',
};

function toRequestError({ status, data }: FetchBaseQueryError): RequestError {
  if (status === 'TIMEOUT_ERROR') {
    return {
      error: 'timeout',
      message: 'Forereel is taking too long to answer.',
    };
  }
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

export const sendRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  RequestError,
  object,
  RequestMeta
> = async ({ isCached, isPublic, ...fetchArgs }, context) => {
  const { services, storage } = context.extra as StoreDependencies;
  const getSession = () =>
    (context.getState() as { session: SessionState }).session;
  const { userId, token } = getSession();

  if (isCached && userId && !context.forced) {
    const data = await storage.responses.get(userId, fetchArgs.url);
    if (data) return { data, meta: { isFromCache: true } };
  }
  if (!isPublic && !token) return { error: SESSION_ENDED };

  const response = await fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    headers: isPublic ? {} : { authorization: `Bearer ${token}` },
  })(fetchArgs, context, {});
  // A response to an earlier session must not reach the current one's state.
  if (!isPublic && getSession().token !== token) {
    return { error: SESSION_ENDED };
  }

  const error = response.error && toRequestError(response.error);
  if (!context.signal.aborted) {
    context.dispatch(
      deviceChanged({
        isServerReachable:
          error?.error !== 'offline' && error?.error !== 'timeout',
      }),
    );
  }
  if (error?.error === 'unauthorized' && !isPublic) {
    context.dispatch(sessionExpired());
  }
  if (error) return { error };
  if (!isCached || !userId) return { data: response.data };

  const data = {
    ...(response.data as object),
    fetched_at: services.clock.now().getTime(),
  };
  storage.responses
    .set(userId, fetchArgs.url, data)
    .catch(services.crashReporter.recordError);
  return { data };
};
