import { redactEmails } from '@forereel/core';
import { type DestinationStream, type LevelWithSilent, pino } from 'pino';

/** Keeps only these fields: database and SMTP errors carry row values and recipients. */
function serializeError(error: Error & { code?: unknown }) {
  const stack = error.stack ?? String(error);
  return {
    type: error.name,
    code: error.code,
    stack: redactEmails(stack),
  };
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
) {
  return pino(
    {
      level,
      serializers: {
        err: serializeError,
        // The route pattern replaces the URL, which can contain a token.
        req: (request: {
          method: string;
          routeOptions?: { url?: string };
        }) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
    },
    destination,
  );
}
