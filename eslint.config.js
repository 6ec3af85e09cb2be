import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**', 'integration/**'];
const APP = 'apps/mobile/src';

/** The app's layers, top first. Each may import only from those after it. */
const APP_LAYERS = ['app', 'navigation', 'screens', 'features', 'hooks', 'store', 'services', 'lib'];
const FEATURE_GROUPS = ['collector', 'vendor', 'organizer', 'admin', 'account', 'shared'];
const inApp = (folders) => folders.map((folder) => `${APP}/${folder}`);

const zones = [
  ...APP_LAYERS.slice(1).map((layer, above) => ({
    target: `${APP}/${layer}`,
    from: inApp(APP_LAYERS.slice(0, above + 1)),
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  })),
  {
    target: inApp(['components', 'theme']),
    from: inApp(APP_LAYERS.slice(0, -1)),
    message: 'Shared parts take their data as props.',
  },
  {
    target: inApp(['screens', 'features']),
    from: inApp(['services/network']),
    message: 'Screens and features reach the server through hooks and the store.',
  },
  ...FEATURE_GROUPS.map((group) => ({
    target: `${APP}/features/${group}`,
    from: `${APP}/features`,
    except: [...new Set([group, 'shared'])],
    message: 'A group of features imports only itself and `shared`. Screens put groups together.',
  })),
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
  { target: 'packages', from: 'apps' },
  {
    target: 'apps/server/src/!(app|cli|demo|http|realtime)/**',
    from: 'apps/server/src/{app,cli,demo,http,realtime}/**',
    message: 'Domains do not import the transport.',
  },
];

const forbid = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'apps/mobile/{ios,android}']),
  js.configs.recommended,
  expo,
  { files: ['**/*.{ts,tsx}'], rules: Object.assign({}, ...tseslint.configs.strict.map(({ rules }) => rules)) },
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and knows the platform suffixes.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['packages/core/src/**'], ignores: TESTS, rules: forbid(['node:*'], 'Core does no I/O.') },
  {
    files: ['apps/server/src/!(app|cli|demo|http|realtime)/**'],
    ignores: TESTS,
    rules: forbid(['fastify', '@fastify/*', 'socket.io'], 'Domains do not import the transport.'),
  },
  {
    files: [`${APP}/{screens,features,components}/**`],
    ignores: TESTS,
    rules: {
      ...forbid(['axios', 'socket.io-client'], 'Reach the server through hooks and the store.'),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: [`${APP}/**`],
    ignores: [`${APP}/components/ui/Tappable.tsx`],
    rules: { 'react/forbid-elements': ['error', { forbid: [{ element: 'Pressable', message: 'use Tappable' }] }] },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['e2e/**', 'apps/server/**', 'bench/**', 'scripts/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
);
