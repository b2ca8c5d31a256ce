import type { TargetType } from '@forereel/core';
import type { InjectOptions } from 'fastify';
import { createSession } from '../../src/auth/sessions';
import type { ServerContext } from '../../src/context';
import type { Api } from '../../src/http/types';
import { findOrCreateUser } from '../../src/users/identities';

/** Sends in-process requests with the session `token`. */
export function createClient(api: Api, token: string) {
  function request(
    method: InjectOptions['method'],
    url: string,
    payload?: object,
  ) {
    return api.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${token}` },
    });
  }

  /** Returns the JSON body, and throws unless the status is 200. */
  async function send(
    method: InjectOptions['method'],
    url: string,
    payload?: object,
  ) {
    const response = await request(method, url, payload);
    if (response.statusCode !== 200) {
      throw new Error(
        `${method} ${url}: ${response.statusCode} ${response.body}`,
      );
    }
    return response.json();
  }

  return {
    token,
    request,
    send,
    get: (url: string) => send('GET', url),
    follow: (target_type: TargetType, target_id: string, fields = {}) =>
      send('POST', '/follows', { target_type, target_id, ...fields }),
    unfollow: (target_type: TargetType, target_id: string, fields = {}) =>
      send('DELETE', '/follows', { target_type, target_id, ...fields }),
  };
}

export async function createSignedInClient(
  api: Api,
  { db, clock }: ServerContext,
  email: string,
) {
  const { id } = await findOrCreateUser(db, { email }, clock.now());
  const { token } = await createSession(db, id, clock.now());
  return { id, email, ...createClient(api, token) };
}
