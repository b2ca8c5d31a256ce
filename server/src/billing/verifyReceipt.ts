import type { ServerContext } from '../context';
import { ApiError } from '../http/errors';

// Shorter than the app's 15-second request timeout.
const VERIFIER_TIMEOUT_MS = 10_000;

function rejectAfterTimeout() {
  const message = `verify() did not settle within ${VERIFIER_TIMEOUT_MS} ms`;
  return new Promise<never>((_resolve, reject) => {
    setTimeout(() => reject(new Error(message)), VERIFIER_TIMEOUT_MS).unref();
  });
}

/** Resolves to null when the store rejects `receipt`, and rejects when the store cannot be asked. */
export async function verifyReceipt(
  { receiptVerifier, logger }: ServerContext,
  receipt: string,
) {
  if (!receiptVerifier) {
    throw new ApiError('not_configured', 'Forereel Pro is not on sale yet.');
  }
  try {
    return await Promise.race([
      receiptVerifier.verify(receipt),
      rejectAfterTimeout(),
    ]);
  } catch (error) {
    logger.error({ err: error }, 'The receipt verifier failed');
    throw new ApiError('unavailable', 'We could not check your purchase.');
  }
}
