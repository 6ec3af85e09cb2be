import { Worker, parentPort } from 'node:worker_threads';

import { expose, wrap, type Remote } from 'comlink';
import asEndpoint from 'comlink/dist/esm/node-adapter.mjs';

export interface Thread<Api> {
  api: Remote<Api>;
  stop(): Promise<void>;
}

/**
 * Starts `<name>.worker.ts`, which lies beside the module `from` (pass `import.meta.url`) and calls `serveThread`.
 * The built server has every worker as `<name>.worker.js` beside its one bundle, so names are unique.
 * Errors cross as plain `Error`s: return a refusal as a value.
 */
export function startThread<Api>(name: string, from: string): Thread<Api> {
  const isSource = from.endsWith('.ts');
  const file = new URL(`${name}.worker.${isSource ? 'ts' : 'js'}`, from);
  const worker = isSource
    ? new Worker(`import('tsx/esm/api').then((tsx) => (tsx.register(), import(${JSON.stringify(file.href)})))`, {
        eval: true,
        execArgv: [],
      })
    : new Worker(file);
  return {
    api: wrap<Api>(asEndpoint(worker)),
    stop: async () => void (await worker.terminate()),
  };
}

export function serveThread(api: object): void {
  if (!parentPort) throw new Error('This module runs only as a worker thread');
  expose(api, parentPort as never);
}
