import { ERROR_STATUS_CODES, type ErrorCode } from '@forereel/core';
import { createMockFetch } from './responses';

/** Returns a JSON body or a Response. `defaultBody` is what the route answers without a handler. */
type Handler = (call: { body; defaultBody; request: Request }) => unknown;

export function createErrorResponse(
  error: ErrorCode,
  message = 'Refused.',
  fields = {},
) {
  return new Response(JSON.stringify({ error, message, ...fields }), {
    status: ERROR_STATUS_CODES[error],
  });
}

export function dropConnection(): never {
  throw new TypeError('Network request failed');
}

/** Never answers, and rejects when the app aborts the request. */
export const stallRequest: Handler = ({ request }) =>
  new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () =>
      reject(new Error('Aborted')),
    ),
  );

/** A fetch that logs its requests. `handlers` are keyed like "POST /follows", and "*" overrides them all. */
export function createMockServer(handlers: Record<string, Handler> = {}) {
  const requests = [];
  const fetchDefault = createMockFetch();
  return {
    handlers,
    listRequests: (route: string) =>
      requests.filter(request => request.route === route),
    async fetch(request: Request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      const body = JSON.parse((await request.clone().text()) || 'null');
      requests.push({
        route,
        body,
        authorization: request.headers.get('authorization'),
      });
      const response = await fetchDefault(request);
      const handler = handlers['*'] ?? handlers[route];
      if (!handler) return response;
      const result = await handler({
        body,
        request,
        defaultBody: await response.json(),
      });
      return result instanceof Response
        ? result
        : new Response(JSON.stringify(result));
    },
  };
}
