import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A directory may import only from the ones listed after it.
const APP_LAYERS = [
  'router',
  'pages',
  'components',
  'hooks',
  'store',
  'services',
];
const SERVER_LAYERS = [
  'jobs',
  'watchlist',
  'catalogue',
  'pages',
  'account',
  'billing',
  'sync',
  'filmPage',
  'search',
  'profiles',
  'calendar',
  'feed',
  'follows',
  'alerts',
  'auth',
  'films',
  'media',
  'membership',
  'users',
  'http',
  'database',
  'time',
];

function createLayerZones(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map(higher => `${root}/${higher}`),
  }));
}

const pageZones = readdirSync(new URL('app/src/pages', import.meta.url)).map(
  page => ({
    target: `app/src/pages/${page}`,
    from: 'app/src/pages',
    except: [page],
  }),
);

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    '**/test-results',
    'server/src/database/tables.ts',
  ]),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.strict] },
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', '{app,dev}/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      curly: ['error', 'multi-line'],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'core', from: ['app', 'server', 'dev'] },
            { target: 'server/src', from: ['app', 'dev', 'server/test'] },
            {
              target: ['app/src', 'app/device', 'app/index.ts'],
              from: ['server', 'dev', 'app/test'],
            },
            { target: 'app/src', from: 'app/device' },
            ...createLayerZones('app/src', APP_LAYERS),
            ...createLayerZones('server/src', SERVER_LAYERS),
            ...pageZones,
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // RTK Query spells "no argument" as void.
    rules: { '@typescript-eslint/no-invalid-void-type': 'off' },
  },
  {
    // Only code that Metro bundles has its environment variables inlined.
    ignores: ['app/**', 'dev/client/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
);
