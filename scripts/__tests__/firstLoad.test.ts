import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { REPO_DIR } from '../expo';

/** A newcomer waits for all of this before they can type their email. Add to it only what signing in needs. */
const FILES = [
  'app/(App.web|web/(Opening|fetchWholeApp))',
  'features/account/signIn/\\w+',
  'components/ui/(basics|Beside|Button|clearance|CountBadge|FieldFrame|form|gestures.web|Glyph.web|Icon|IconButton)',
  'components/ui/(ItemRow|NavyHeader|Notice|Page|Panel|Question|Sheet|Stack|tapGuard|Tappable|Text|TextField)',
  'components/ui/(lane|textScale.web|toast)',
  'hooks/useTask',
  'lib/(i18n/(basics|strings/(common|signIn))|problem/basics|navigate|keyboard.web|useKeyboardOpen|useReducedMotion)',
  'services/(signIn|network/(address.web|transport)|storage/(keys|secretStorage.web))',
  'theme/(index|fonts.web)',
  'basics|domains/signIn|protocol/(fields|route)|rules/(time|visibleText)',
].map((pattern) => new RegExp(`/src/(${pattern})\\.tsx?$`));

const PACKAGES = [
  /^react(-native|-hook-form|-i18next|-native-safe-area-context|-native-toast-notifications\/.*)?$/,
  /^(axios|i18next|zod|expo-status-bar|date-fns\/\w+)$/,
  /^@(hookform\/|react-native-async-storage\/|react-navigation\/native$|expo\/vector-icons\/.*json$)/,
];

test("nothing but signing in is in the web app's first load", async () => {
  const { metafile } = await build({
    absWorkingDir: REPO_DIR,
    entryPoints: ['apps/mobile/src/app/App.web.tsx'],
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
    alias: { '@card-show/core/basics': './packages/core/src/basics.ts' },
    packages: 'external',
    external: ['./wholeApp'],
    bundle: true,
    write: false,
    metafile: true,
  });
  const imports = Object.entries(metafile.inputs).flatMap(([from, input]) =>
    input.imports.filter(({ kind }) => kind === 'import-statement').map(({ path }) => ({ from, path })),
  );
  expect(imports.map(({ path }) => path)).toContain('packages/core/src/domains/signIn.ts');
  const allowed = [...FILES, ...PACKAGES, /^react\/jsx-runtime$|^<runtime>$/];
  expect(imports.filter(({ path }) => !allowed.some((pattern) => pattern.test(path)))).toEqual([]);
});
