import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { SESSION_LIFETIME_MS } from '../../src/auth/sessions';
import {
  BASE_CATALOGUE,
  createFollower,
  deliverAlerts,
  importDate,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { getDay, START_TIME, type TestUser } from '../support/server';

const server = await setUpServer();
const { paths } = (await server.api.inject('/openapi.json')).json();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    path,
    method: method.toUpperCase(),
    ...operation,
  })),
);
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
});

describe('authentication', () => {
  test('only these routes are public', () => {
    expect(
      routes
        .filter(route => !route.security)
        .map(route => route.path)
        .sort(),
    ).toEqual([
      '/about',
      '/account/status',
      '/auth/apple',
      '/auth/apple/notifications',
      '/auth/email',
      '/auth/link',
      '/auth/verify',
      '/calendar/{token}/forereel.ics',
      '/delete-account',
      '/health',
      '/media/{variant}/{fileName}',
      '/open/{target_type}/{target_id}',
      '/privacy',
    ]);
  });

  async function listStatusCodes(token: string) {
    const { request } = server.createClient(token);
    const responses = await Promise.all(
      routes
        .filter(route => route.security)
        .map(({ method, path }) =>
          request(method, path.replace(/{\w+}/g, 'film')),
        ),
    );
    return [...new Set(responses.map(response => response.statusCode))];
  }

  test.each(['', 'unknown'])(
    'every other route refuses the token %j',
    async token => {
      expect(await listStatusCodes(token)).toEqual([401]);
    },
  );

  test('every other route refuses an expired session', async () => {
    server.setTime(Date.parse(START_TIME) + SESSION_LIFETIME_MS);
    expect(await listStatusCodes(user.token)).toEqual([401]);
  });

  test('every other route refuses a signed-out session', async () => {
    await user.send('DELETE', '/auth/session');
    expect(await listStatusCodes(user.token)).toEqual([401]);
  });
});

describe('another user', () => {
  let otherUser: TestUser;

  beforeEach(async () => {
    await importDate(server, getDay(40));
    await user.send('PUT', '/film-state/film', { saved: true });
    otherUser = await server.createUser({ country: 'GB' });
  });

  test.each(['/feed', '/calendar', '/library', '/alerts', '/reminders'])(
    "reads none of the user's records from %s",
    async url => {
      expect(JSON.stringify(await user.get(url))).toContain('Night Ferry');
      expect(JSON.stringify(await otherUser.get(url))).not.toContain(
        'Night Ferry',
      );
    },
  );

  test("cannot mark the user's alert as read", async () => {
    const [{ id }] = await deliverAlerts(server, user);
    await otherUser.send('POST', '/alerts/read', { id });
    expect((await user.get('/alerts')).unread_count).toBe(1);
  });

  test("cannot change the user's settings by sending their id", async () => {
    await otherUser.send('PUT', '/settings', {
      user_id: user.id,
      country: 'FR',
    });
    expect((await user.get('/settings')).country).toBe('GB');
  });
});

describe('invalid input', () => {
  const VALID_FIELDS = {
    email: 'ana@example.com',
    code: '123456',
    target_type: 'film',
    target_id: 'film',
    saved: true,
    updated_at: START_TIME,
    until: START_TIME,
    push_token: 'token',
    platform: 'ios',
    receipt: 'receipt',
    country: 'GB',
    timezone: 'UTC',
    alerts: {},
    roles: null,
    identity_token: 'token',
    nonce: 'nonce',
  };
  const INVALID_TEXTS = [
    'a\0b',
    '',
    ' ',
    '-1',
    '1e99',
    "'; --",
    '0000-01-01T00:00:00Z',
    'x'.repeat(3000),
  ];
  // Within every length limit in characters, but too large in bytes for an index entry.
  const WIDE_TEXT = String.fromCodePoint(
    ...Array.from(
      { length: 1000 },
      (_, index) => 0x4e00 + ((index * 7919) % 20_000),
    ),
  );

  test('no value in a body field causes a 5xx', async () => {
    for (const { method, path, requestBody } of routes.filter(
      route => route.requestBody,
    )) {
      const fields = Object.keys(VALID_FIELDS).filter(field =>
        JSON.stringify(requestBody).includes(`"${field}"`),
      );
      for (const field of fields) {
        for (const value of [
          ...INVALID_TEXTS,
          WIDE_TEXT,
          '\ud800',
          null,
          1e99,
          [],
          [null],
          { a: 1 },
        ]) {
          const response = await user.request(
            method,
            path.replace(/{\w+}/, 'film'),
            { ...VALID_FIELDS, write_id: randomUUID(), [field]: value },
          );
          expect(
            response.statusCode,
            `${method} ${path} ${field}=${JSON.stringify(value)}`,
          ).toBeLessThan(500);
        }
      }
    }
  });

  test('no value in a path or query parameter causes a 5xx', async () => {
    for (const { method, path, parameters = [] } of routes) {
      for (const { name } of parameters) {
        for (const value of [
          ...INVALID_TEXTS.map(encodeURIComponent),
          '%',
          '%ff',
        ]) {
          const url = `${path.replace(`{${name}}`, value).replace(/{\w+}/, 'film')}?${name}=${value}${name === 'q' ? '' : '&q=night'}`;
          expect(
            (await user.request(method, url)).statusCode,
            `${method} ${url}`,
          ).toBeLessThan(500);
        }
      }
    }
  });

  test('a JSON content type without a body is accepted', async () => {
    const headers = {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
    };
    const response = await server.api.inject({
      method: 'DELETE',
      url: '/devices',
      headers,
    });
    expect(response.statusCode).toBe(200);
  });

  test.each([
    [
      'NUL',
      '{"target_type":"film","target_id":"a\\u0000"}',
      'application/json',
      400,
    ],
    ['malformed JSON', '{"target_type":', 'application/json', 400],
    [
      'an oversized body',
      JSON.stringify({ target_id: 'x'.repeat(70_000) }),
      'application/json',
      413,
    ],
    ['another content type', '<follow/>', 'application/xml', 415],
  ])(
    '%s gets the API error format',
    async (_name, payload, contentType, statusCode) => {
      const headers = {
        authorization: `Bearer ${user.token}`,
        'content-type': contentType,
      };
      const response = await server.api.inject({
        method: 'POST',
        url: '/follows',
        payload,
        headers,
      });
      expect([response.statusCode, response.json().error]).toEqual([
        statusCode,
        'invalid_request',
      ]);
    },
  );
});
