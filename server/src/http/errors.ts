import {
  ERROR_STATUS_CODES,
  type ErrorBody,
  type ErrorCode,
} from '@forereel/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An error whose message is written for the app's users. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    extra?: Omit<ErrorBody, 'error' | 'message'>,
  ) {
    super(message);
    this.body = { error: code, message, ...extra };
  }
}

export function createUnauthorizedError() {
  return new ApiError('unauthorized', 'Your session has ended. Sign in again.');
}

// Socket errors; SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and
// 57 (shutdown, statement timeout); and the idle transaction and lock timeouts.
const TRANSIENT_ERROR_CODE =
  /^(ECONN|ENOENT|EPIPE|ETIMEDOUT|08|40|53|57|25P03|55P03)/;
// pg reports a closed or timed-out connection without a code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|connection error|trying to connect/;

function isTransientError(error: FastifyError) {
  return (
    TRANSIENT_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

function formatClientError(error: FastifyError) {
  if (!error.validation) return error.message;
  return error.validation
    .slice(0, 5)
    .map(({ instancePath, message }) =>
      [instancePath.slice(1), message].filter(Boolean).join(': '),
    )
    .join('; ');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const sendBody = (
    body: ErrorBody,
    statusCode: number = ERROR_STATUS_CODES[body.error],
  ) => reply.code(statusCode).type('application/json').send(body);

  if (error instanceof ApiError) return sendBody(error.body);
  if (error.statusCode && error.statusCode < 500) {
    return sendBody(
      { error: 'invalid_request', message: formatClientError(error) },
      error.statusCode,
    );
  }
  request.log.error({ err: error, req: request }, 'Request failed');
  return sendBody(
    isTransientError(error)
      ? {
          error: 'unavailable',
          message: 'Forereel is unavailable right now. Try again in a moment.',
        }
      : {
          error: 'internal_error',
          message: 'Something went wrong on our side. Try again.',
        },
  );
}
