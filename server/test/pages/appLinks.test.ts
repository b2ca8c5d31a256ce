import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../support/server';

const FINGERPRINTS = ['AB', '0F'].map(pair => Array(32).fill(pair).join(':'));

async function getWellKnownFile(name: string, environment = {}) {
  const server = await createTestServer(environment);
  onTestFinished(() => server.close());
  return server.api.inject(`/.well-known/${name}`);
}

it('gives shared and sign-in links to the iOS app', async () => {
  const response = await getWellKnownFile('apple-app-site-association', {
    APPLE_TEAM_ID: 'TEAM123456',
  });

  expect(response.headers['content-type']).toContain('application/json');
  expect(response.json().applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.app.forereel'],
      components: [{ '/': '/open/*' }, { '/': '/auth/link' }],
    },
  ]);
});

it('lists every signing certificate of the Android app', async () => {
  const response = await getWellKnownFile('assetlinks.json', {
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', '),
  });

  expect(response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.forereel',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'has no %s without its setting',
  async name => {
    expect((await getWellKnownFile(name)).statusCode).toBe(404);
  },
);
