import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query';
import type { ZodType } from 'zod';
import type { Services } from '@/services/types';
import {
  hasErrorCode,
  type RequestError,
  SESSION_ENDED,
  TIMED_OUT,
  toRequestError,
} from './requestErrors';
import type { SerialQueue } from './serialQueue';
import { deviceChanged } from './slices/device';
import { sessionExpired, type SessionState } from './slices/session';
import type { Fetched, Storage } from './storage';

const REQUEST_TIMEOUT_MS = 15_000;

/** The selectors depend on the API, so the base query is handed the two that it needs. */
export interface RequestDependencies {
  services: Services;
  storage: Storage;
  enqueueRequest: SerialQueue;
  getCountry(): string | undefined;
  isOutdatedPage(page: Fetched): boolean;
}

interface ApiRequest extends FetchArgs {
  /** Stores the response in SQLite, and answers the first read from there if it matches this schema. */
  cacheSchema?: ZodType<object>;
  /** Waits for earlier ordered requests, so that none overtakes another. */
  isOrdered?: boolean;
  /** Sends the request without a session. */
  isPublic?: boolean;
}

export interface RequestMeta {
  isFromCache?: boolean;
}

function getSession(context: BaseQueryApi) {
  return (context.getState() as { session: SessionState }).session;
}

async function fetchFromServer(
  fetchArgs: FetchArgs,
  context: BaseQueryApi,
  token?: string,
): Promise<{ data?: unknown; error?: RequestError }> {
  const { services } = context.extra as RequestDependencies;
  const response = await fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders(headers) {
      if (token) headers.set('authorization', `Bearer ${token}`);
    },
  })(fetchArgs, context, {});
  // expo/fetch rejects a timeout with a plain error, so only the signal tells it from a lost connection.
  const error =
    response.error &&
    (response.meta?.request.signal.aborted
      ? TIMED_OUT
      : toRequestError(response.error));
  if (!context.signal.aborted) {
    context.dispatch(
      deviceChanged({
        isServerReachable: !hasErrorCode(error, 'offline', 'timeout'),
      }),
    );
  }
  return { data: response.data, error };
}

export const sendRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  RequestError,
  object,
  RequestMeta
> = async ({ cacheSchema, isOrdered, isPublic, ...fetchArgs }, context) => {
  if (isPublic) {
    const { data, error } = await fetchFromServer(fetchArgs, context);
    return error ? { error } : { data };
  }

  const { services, storage, enqueueRequest, getCountry, isOutdatedPage } =
    context.extra as RequestDependencies;
  const { recordError } = services.crashReporter;
  const { userId, token } = getSession(context);
  if (!userId) return { error: SESSION_ENDED };

  if (cacheSchema && !context.forced) {
    const data = await storage.responses.get(
      userId,
      fetchArgs.url,
      cacheSchema,
    );
    if (data && !isOutdatedPage(data)) {
      return { data, meta: { isFromCache: true } };
    }
  }
  if (!token) return { error: SESSION_ENDED };

  const country = getCountry();
  const startRequest = () => fetchFromServer(fetchArgs, context, token);
  const { data, error } = await (isOrdered
    ? enqueueRequest(startRequest)
    : startRequest());
  // A response to an earlier session must not reach the current one's state.
  if (getSession(context).token !== token) return { error: SESSION_ENDED };

  if (hasErrorCode(error, 'unauthorized')) context.dispatch(sessionExpired());
  if (cacheSchema && hasErrorCode(error, 'not_found')) {
    storage.responses.remove(userId, fetchArgs.url).catch(recordError);
  }
  if (error) return { error };
  if (!cacheSchema) return { data };

  const fetched: Fetched = {
    country,
    ...(data as object),
    fetched_at: services.clock.now().getTime(),
  };
  storage.responses.set(userId, fetchArgs.url, fetched).catch(recordError);
  return { data: fetched };
};
