import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../config';
import { APPLE_ISSUER } from './appleJwt';

const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleTokenClient {
  /** Resolves to the refresh token. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

function readPrivateKey(path: string) {
  try {
    return createPrivateKey(readFileSync(path));
  } catch (error) {
    throw new Error(
      `APPLE_PRIVATE_KEY_FILE ${path} is not a readable private key: ${(error as Error).message}`,
    );
  }
}

/** Returns undefined unless `config` names a Sign in with Apple key. */
export function createAppleTokenClient(
  config: Config,
  baseUrl = APPLE_ISSUER,
): AppleTokenClient | undefined {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY_FILE: keyPath,
  } = config;
  if (!keyId && !keyPath) return undefined;
  if (!clientId || !teamId || !keyId || !keyPath) {
    throw new Error(
      'A Sign in with Apple key needs all of APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_FILE',
    );
  }
  const privateKey = readPrivateKey(keyPath);

  const postForm = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `Apple answered POST ${path} with status ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  };

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', {
        token_type_hint: 'refresh_token',
        token,
      });
    },
  };
}
