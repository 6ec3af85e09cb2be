import { availableParallelism } from 'node:os';

import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** These use no database or only the embedded one, so a run on PostgreSQL does not repeat them. */
const WITHOUT_POSTGRES = [
  'packages/**',
  'apps/server/src/lib/sheets/**',
  'apps/server/src/cli/__tests__/backup.test.ts',
  'apps/server/src/db/__tests__/{embedded,health}.test.ts',
  'apps/server/src/domains/catalog/__tests__/catalog.test.ts',
  'apps/server/src/domains/inventory/__tests__/{pack,reading}.test.ts',
  'apps/server/src/domains/search/__tests__/search.test.ts',
];

/** A fresh clone has no timings, and would start these small but slow files last, with the other workers idle. */
class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isSlow = ({ moduleId }: TestSpecification): boolean => /\/integration\/|\.property\./.test(moduleId);
    return (await super.sort(files)).sort((a, b) => Number(isSlow(b)) - Number(isSlow(a)));
  }
}

export default defineConfig({
  test: {
    include: ['{packages,apps/server,scripts,bench}/**/__tests__/**/*.test.ts', 'integration/**/*.test.ts'],
    exclude: [...defaultExclude, ...(process.env.TEST_DATABASE_URL ? WITHOUT_POSTGRES : [])],
    maxWorkers: Math.min(availableParallelism(), 8),
    sequence: { sequencer: SlowFirst },
    // Files in one worker share the loaded modules. Each still starts its own server, on its own database.
    isolate: false,
    globalSetup: ['scripts/package/test-bundle.ts'],
    setupFiles: ['apps/server/src/testing/compileOnce.ts'],
    experimental: { fsModuleCache: true },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
