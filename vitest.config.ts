import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,scripts,bench}/**/__tests__/**/*.test.ts', 'integration/**/*.test.ts'],
    // Files in one worker share the loaded modules. Each still starts its own server, on its own database.
    isolate: false,
    setupFiles: ['apps/server/src/testing/compileOnce.ts'],
    experimental: { fsModuleCache: true },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
