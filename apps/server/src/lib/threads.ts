import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Worker, parentPort, type ResourceLimits } from 'node:worker_threads';

import { expose, wrap, type Remote } from 'comlink';
import asEndpoint from 'comlink/dist/esm/node-adapter.mjs';
import type * as Esbuild from 'esbuild';

export interface Thread<Api> {
  api: Remote<Api>;
  stop(): Promise<void>;
}

const bundles = new Map<string, string>();

/** A worker's source as one script, which starts several times sooner than its modules load one by one. */
function bundleOf(file: URL): string {
  const known = bundles.get(file.href);
  if (known) return known;
  // Loaded here, since the built server neither needs nor ships it.
  const load = createRequire(import.meta.url);
  const esbuild = load('esbuild') as typeof Esbuild;
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [fileURLToPath(file)],
    bundle: true,
    write: false,
    platform: 'node',
    // The root's dependencies carry native code or data files.
    external: Object.keys(load('../../../../package.json').dependencies),
    // `assetPath` finds its folders from this one.
    define: { 'import.meta.url': JSON.stringify(import.meta.url) },
  });
  const bundle = outputFiles.map(({ text }) => text).join('');
  bundles.set(file.href, bundle);
  return bundle;
}

/**
 * `<name>.worker.ts` lies beside the module `from` (pass `import.meta.url`).
 * The built server has every worker as `<name>.worker.js` beside its one bundle, so names are unique.
 */
export function workerScript(name: string, from: string): { source: string } | { file: URL } {
  return from.endsWith('.ts')
    ? { source: bundleOf(new URL(`${name}.worker.ts`, from)) }
    : { file: new URL(`${name}.worker.js`, from) };
}

/** Starts a `workerScript` that calls `serveThread`. Errors cross as plain `Error`s: return a refusal as a value. */
export function startThread<Api>(name: string, from: string, resourceLimits?: ResourceLimits): Thread<Api> {
  const script = workerScript(name, from);
  const worker =
    'source' in script
      ? new Worker(script.source, { eval: true, execArgv: [], resourceLimits })
      : new Worker(script.file, { resourceLimits });
  return {
    api: wrap<Api>(asEndpoint(worker)),
    stop: async () => void (await worker.terminate()),
  };
}

export function serveThread(api: object): void {
  if (!parentPort) throw new Error('This module runs only as a worker thread');
  expose(api, parentPort as never);
}
