import { expect, test, vi } from 'vitest';
import { verifyReceipt } from '../../src/billing/verifyReceipt';
import { createLogger } from '../../src/logger';

vi.useFakeTimers();

test('a verifier that hangs counts as unreachable after ten seconds', async () => {
  const context = {
    logger: createLogger('silent'),
    receiptVerifier: { verify: () => new Promise(() => {}) },
  };
  const verification = verifyReceipt(context, 'receipt');
  vi.advanceTimersByTime(10_000);
  await expect(verification).rejects.toHaveProperty(
    'body.error',
    'unavailable',
  );
});
