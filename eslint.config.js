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

const SERVER = 'apps/server/src';
/** The server's folders and its domains, lowest first. Each may import only from those before it. */
const SERVER_LAYERS = ['lib', 'db', 'context', 'domains', 'workflows', 'realtime', 'http', 'app', 'demo', 'cli'];
const DOMAINS = [
  'auth',
  'uploads',
  'images',
  'shows',
  'xp',
  'catalog',
  'staff',
  'roster',
  'floor',
  'messages',
  'binders',
  'content',
  'raffles',
  'inventory',
  'search',
  'pings',
  'deals',
  'wants',
  'walks',
  'buylists',
  'reports',
];
const publicFiles = (domain) => [`${domain}/index.ts`, `${domain}/schema.ts`];

const serverZones = [
  ...SERVER_LAYERS.map((layer, at) => ({
    target: `${SERVER}/${layer}`,
    from: SERVER,
    except: SERVER_LAYERS.slice(0, at + 1),
    message: `Imports run one way: ${SERVER_LAYERS.toReversed().join(' → ')}.`,
  })),
  ...DOMAINS.map((domain, at) => ({
    target: `${SERVER}/domains/${domain}`,
    from: `${SERVER}/domains`,
    except: [domain, ...DOMAINS.slice(0, at).flatMap(publicFiles)],
    message: 'A domain imports only the index and the tables of those before it in DOMAINS. The rest is a workflow.',
  })),
  {
    target: SERVER_LAYERS.filter((layer) => layer !== 'domains').map((layer) => `${SERVER}/${layer}`),
    from: `${SERVER}/domains`,
    except: DOMAINS.flatMap(publicFiles),
    message: 'Import a domain by its index, and list a new one in DOMAINS.',
  },
];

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
  ...serverZones,
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const TRANSPORT = { group: ['fastify', '@fastify/*', 'socket.io'], message: 'Domains do not import the transport.' };
const SQL = { group: ['drizzle-orm'], message: 'SQL belongs in `queries.ts`, `queries/`, `schema.ts` or `db`.' };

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
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: forbid({ group: ['node:*'], message: 'Core does no I/O.' }),
  },
  { files: [`${SERVER}/**`], ignores: TESTS, rules: forbid(TRANSPORT, SQL) },
  { files: [`${SERVER}/{cli,demo,app,http,realtime}/**`], ignores: TESTS, rules: forbid(SQL) },
  {
    files: [`${SERVER}/db/**`, `${SERVER}/{domains,workflows}/**/{schema.ts,queries.ts,queries/**}`],
    ignores: TESTS,
    rules: forbid(TRANSPORT),
  },
  {
    files: [`${APP}/{screens,features,components}/**`],
    ignores: TESTS,
    rules: {
      ...forbid({ group: ['axios', 'socket.io-client'], message: 'Reach the server through hooks and the store.' }),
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
