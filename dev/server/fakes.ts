import { createHash, randomUUID } from 'node:crypto';
import type { AppleSignIn } from '@forereel/core';
import { APPLE_ISSUER } from '@forereel/server/auth/appleJwt';
import type { Clock, ReceiptVerifier } from '@forereel/server/context';
import { addMilliseconds, HOUR_MS } from '@forereel/server/time/durations';
import { generateKeyPair, SignJWT } from 'jose';
import { readFakeReceipt } from '../fakeReceipt';
import type { DevState } from '../protocol';

export const APPLE_CLIENT_ID = 'app.forereel';

export function createFakeReceiptVerifier(
  state: DevState,
  clock: Clock,
): ReceiptVerifier {
  return {
    async verify(receipt) {
      if (state.switches.receiptCheck === 'unreachable') {
        throw new Error('The receiptCheck switch is set to "unreachable"');
      }
      return readFakeReceipt(receipt, state.switches, clock.now());
    },
  };
}

/** Signs identity tokens with a key of its own, which the real verification then checks. */
export async function createFakeApple(clock: Clock) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    getKey: () => publicKey,
    async createCredentials(name = 'apple'): Promise<AppleSignIn> {
      const nonce = randomUUID();
      const identity_token = await new SignJWT({
        email: `${name}@example.com`,
        email_verified: true,
        nonce: createHash('sha256').update(nonce).digest('hex'),
      })
        .setProtectedHeader({ alg: 'RS256' })
        .setIssuer(APPLE_ISSUER)
        .setAudience(APPLE_CLIENT_ID)
        .setSubject(`fake-${name}-user`)
        .setExpirationTime(addMilliseconds(clock.now(), HOUR_MS))
        .sign(privateKey);
      return { identity_token, nonce };
    },
  };
}
