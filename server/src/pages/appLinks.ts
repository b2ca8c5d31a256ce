import type { ServerContext } from '../context';
import type { Api } from '../http/types';

/** app/app.config.ts claims the same paths for Android. */
const APP_PATHS = ['/open/*', '/auth/link'];

const ROUTE_OPTIONS = { schema: { hide: true } };

/** Serves the files by which iOS and Android verify that the app may open this host's links. */
export function registerAppLinkRoutes(api: Api, { config }: ServerContext) {
  if (config.APPLE_TEAM_ID) {
    const details = {
      appIDs: [`${config.APPLE_TEAM_ID}.${config.IOS_BUNDLE_ID}`],
      components: APP_PATHS.map(path => ({
        '/': new URL(config.PUBLIC_URL + path).pathname,
      })),
    };
    api.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: { details: [details] },
    }));
  }
  if (config.ANDROID_CERT_FINGERPRINTS) {
    api.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.ANDROID_PACKAGE,
          sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
